import path from 'node:path';
import type { Mat } from '@techstark/opencv-js';
import { getItemAt, sumBy } from '@homestand/domain/common/collections';
import type { GlyphProbabilities } from '@homestand/domain/sheets/candidates';
import { MODELS_DIRECTORY } from '../paths.ts';
import { getBoundingBox } from './geometry.ts';
import { findComponents, getPeakValue, type Component } from './ink.ts';
import { createModelRunner } from './models.ts';
import { createMask, cropMat, resizeMat } from './opencv.ts';

// The input format that dev/classifier/train_digit_classifier.py trains on.
const GLYPH_SIZE = 28;
const INK_SIZE = 22;

/** On the scale of computeInk. A box with nothing darker is empty. */
const MIN_PEAK_INK = 36;
const MIN_STROKE_INK = 18;
/** In pixels. Smaller marks are specks. */
const MIN_GLYPH_EXTENT = 15;
/** Above 1 it flattens the probabilities: the classifier is overconfident on unfamiliar handwriting. */
const TEMPERATURE = 1.3;

const BLANK_GLYPH: GlyphProbabilities = { digits: [], blank: 1, struck: 0 };

const runClassifier = createModelRunner(path.join(MODELS_DIRECTORY, 'digit-classifier.onnx'));

/** A sliver along the edge of the crop is part of the printed box. */
function isBoxOutline({ x, y, width, height }: Component, { cols, rows }: Mat): boolean {
  return (width <= 3 && (x === 0 || x + width === cols)) || (height <= 3 && (y === 0 || y + height === rows));
}

/** Returns the classifier's input, or null for an empty box. Erases specks from `box`. */
function normalizeGlyph(box: Mat): Float32Array | null {
  const peakInk = getPeakValue(box);
  if (peakInk < MIN_PEAK_INK) return null;
  const threshold = Math.max(MIN_STROKE_INK, peakInk * 0.25);
  const { components, labels } = findComponents(createMask(box, threshold));
  const marks = components.filter((component) => !isBoxOutline(component, box));
  if (!marks.some(({ width, height }) => Math.max(width, height) >= MIN_GLYPH_EXTENT)) return null;
  const minPixelCount = Math.max(...marks.map(({ pixelCount }) => pixelCount)) * 0.05;
  const strokes = marks.filter(({ pixelCount }) => pixelCount >= minPixelCount);

  const keptLabels = new Set([0, ...strokes.map(({ label }) => label)]);
  const pixelLabels = labels.data32S;
  box.data.set(
    box.data.map((value, index) => (keptLabels.has(pixelLabels[index] ?? 0) ? Math.max(0, value - threshold / 2) : 0)),
  );

  const bounds = getBoundingBox(strokes);
  const scale = INK_SIZE / Math.max(bounds.width, bounds.height);
  const scaled = resizeMat(cropMat(box, bounds), bounds.width * scale, bounds.height * scale);
  const { cols, rows, data } = scaled;
  const peak = getPeakValue(scaled);
  const [left, top] = [Math.floor((GLYPH_SIZE - cols) / 2), Math.floor((GLYPH_SIZE - rows) / 2)];
  const glyph = new Float32Array(GLYPH_SIZE * GLYPH_SIZE);
  data.forEach((value, index) => {
    glyph[(top + Math.floor(index / cols)) * GLYPH_SIZE + left + (index % cols)] = value / peak;
  });
  return glyph;
}

/** `box` is a crop of computeInk's output that holds at most one digit. */
export async function classifyGlyph(box: Mat): Promise<GlyphProbabilities> {
  const glyph = normalizeGlyph(box);
  if (!glyph) return BLANK_GLYPH;
  const output = getItemAt(await runClassifier(glyph, [1, 1, GLYPH_SIZE, GLYPH_SIZE]), 0);
  const weights = [...output].map((probability) => probability ** (1 / TEMPERATURE));
  const totalWeight = sumBy(weights, (weight) => weight);
  const probabilities = weights.map((weight) => weight / totalWeight);
  return {
    digits: probabilities.slice(0, 10),
    blank: getItemAt(probabilities, 10),
    struck: getItemAt(probabilities, 11),
  };
}
