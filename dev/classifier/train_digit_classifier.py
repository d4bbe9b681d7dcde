"""Trains the score-sheet digit classifier and exports it as ONNX.

Usage: python train_digit_classifier.py MNIST_DIRECTORY OUTPUT_FILE
Requires torch, numpy and onnx. Makes no network request.

Data: the 60,000 training digits of MNIST (Yann LeCun, Corinna Cortes and Christopher Burges).
The test digits are not read, so benchmarks can use them.

Input "glyphs": [batch, 1, 28, 28]; paper is 0, the darkest ink is 1, and the ink's bounding box is
centred with its longer side at 22 pixels. server/src/sheetReader/glyphs.ts produces the same.
Output "probabilities": [batch, 12]; the digits 0-9, blank (a dash or an X), struck through.
"""

import math
import sys
from pathlib import Path

import numpy
import torch
from torch import nn
from torch.nn import functional

SEED = 20270107
EPOCH_COUNT = 16
BATCH_SIZE = 128
CANVAS_SIZE = 40
GLYPH_SIZE = 28
INK_SIZE = 22
BLANK_CLASS = 10
STRUCK_CLASS = 11

AXIS = (torch.arange(CANVAS_SIZE) + 0.5) / CANVAS_SIZE * 2 - 1


def load_training_set(directory):
    pixels = numpy.fromfile(directory / "train-images-idx3-ubyte", numpy.uint8, offset=16)
    labels = numpy.fromfile(directory / "train-labels-idx1-ubyte", numpy.uint8, offset=8)
    return torch.from_numpy(pixels).reshape(-1, 1, 28, 28), torch.from_numpy(labels).long()


def sample_uniform(count, low, high):
    return torch.empty(count, 1, 1, 1).uniform_(low, high)


def resample_images(images, matrix_entries, size):
    matrices = torch.stack([entry.flatten() for entry in matrix_entries], 1).reshape(-1, 2, 3)
    grid = functional.affine_grid(matrices, [len(images), 1, size, size], align_corners=False)
    return functional.grid_sample(images, grid, align_corners=False)


def draw_segments(x, y, angle, length, half_width):
    """Draws one segment per image from (x, y); coordinates are in [-1, 1]."""
    offset_x, offset_y = AXIS.reshape(1, 1, 1, -1) - x, AXIS.reshape(1, 1, -1, 1) - y
    along = torch.minimum((offset_x * angle.cos() + offset_y * angle.sin()).clamp(min=0), length)
    distance = torch.hypot(offset_x - along * angle.cos(), offset_y - along * angle.sin())
    return ((half_width - distance) * CANVAS_SIZE / 2 + 0.5).clamp(0, 1)


def draw_centered_lines(angle, length, max_offset):
    count = len(angle)
    x = sample_uniform(count, -max_offset, max_offset) - angle.cos() * length / 2
    y = sample_uniform(count, -max_offset, max_offset) - angle.sin() * length / 2
    return draw_segments(x, y, angle, length, sample_uniform(count, 0.02, 0.07))


def draw_strikes(count):
    """Draws one to three lines per image that are longer than a digit is wide."""
    strikes = torch.zeros(count, 1, CANVAS_SIZE, CANVAS_SIZE)
    for probability in (1, 0.5, 0.25):
        lines = draw_centered_lines(sample_uniform(count, -1, 1), sample_uniform(count, 1.5, 2.4), 0.2)
        strikes = torch.maximum(strikes, lines * (sample_uniform(count, 0, 1) < probability))
    return strikes


def draw_blank_marks(count):
    """Draws a dash or an X per image: both mean that a period was not played."""
    length = sample_uniform(count, 1.1, 1.8)
    dashes = draw_centered_lines(sample_uniform(count, -0.3, 0.3), length, 0.1)
    crosses = torch.maximum(
        draw_centered_lines(sample_uniform(count, 0.6, 1.15), length, 0.1),
        draw_centered_lines(sample_uniform(count, -1.15, -0.6), length, 0.1),
    )
    return torch.where(sample_uniform(count, 0, 1) < 0.35, dashes, crosses)


def draw_upstroke_ones(count):
    """Draws the 1 of Europe and Latin America, which is rare in MNIST."""
    x, y = sample_uniform(count, 0.1, 0.3), sample_uniform(count, -0.75, -0.65)
    angle = math.pi / 2 + sample_uniform(count, -0.08, 0.25)
    half_width = sample_uniform(count, 0.025, 0.09)
    stem = draw_segments(x, y, angle, sample_uniform(count, 1.3, 1.5), half_width)
    upstroke_angle = angle + sample_uniform(count, 0.4, 0.8)
    upstroke = draw_segments(x, y, upstroke_angle, sample_uniform(count, 0.35, 1), half_width)
    return torch.maximum(stem, upstroke)


def distort_digits(pixels):
    """Varies rotation, slant, aspect ratio and stroke width, from ballpoint to marker."""
    count = len(pixels)
    angle, shear = sample_uniform(count, -0.2, 0.2), sample_uniform(count, -0.22, 0.22)
    width_scale, zero = sample_uniform(count, 0.72, 1.4), torch.zeros(count)
    entries = [angle.cos() * width_scale, shear - angle.sin(), zero, angle.sin(), angle.cos(), zero]
    images = resample_images(pixels.float() / 255, entries, CANVAS_SIZE)
    images = functional.avg_pool2d(images, 3, 1, 1)
    images = images / images.amax((2, 3), keepdim=True)
    # A cutoff relative to the local maximum thins a stroke without breaking it.
    local_maximum = functional.max_pool2d(images, 3, 1, 1).clamp(min=0.4)
    cutoff = sample_uniform(count, 0.05, 0.85)
    return ((images / local_maximum - cutoff) / (1 - cutoff) * 1.3).clamp(0, 1)


def normalize_glyphs(images):
    """Crops each image to its ink, then adds bounding box error, blur, uneven ink and noise."""
    count = len(images)
    is_ink = images[:, 0] > 0.3
    centers, extents = [], []
    for is_occupied in (is_ink.any(1), is_ink.any(2)):
        low = torch.where(is_occupied, AXIS, 1).amin(1)
        high = torch.where(is_occupied, AXIS, -1).amax(1)
        centers.append((low + high) / 2 + sample_uniform(count, -0.06, 0.06).flatten())
        extents.append(high - low + 2 / CANVAS_SIZE)
    scale = torch.maximum(*extents) / 2 * GLYPH_SIZE / INK_SIZE
    scale = scale * sample_uniform(count, 0.94, 1.15).flatten()
    zero = torch.zeros(count)
    glyphs = resample_images(images, [scale, zero, centers[0], zero, scale, centers[1]], GLYPH_SIZE)
    glyphs = glyphs.lerp(functional.avg_pool2d(glyphs, 3, 1, 1), sample_uniform(count, 0, 1))
    pen_pressure = functional.interpolate(torch.rand(count, 1, 7, 7), GLYPH_SIZE, mode="bilinear")
    glyphs = glyphs * (1 - pen_pressure * sample_uniform(count, 0, 1))
    glyphs = glyphs / glyphs.amax((2, 3), keepdim=True).clamp(min=0.01)
    return (glyphs + torch.randn_like(glyphs) * sample_uniform(count, 0, 0.05)).clamp(0, 1)


def create_batch(pixels, labels):
    images = distort_digits(pixels)
    struck_count, blank_count, one_count = 9, 3, 3
    struck = torch.maximum(images[:struck_count], draw_strikes(struck_count))
    images = torch.cat([images, struck, draw_blank_marks(blank_count), draw_upstroke_ones(one_count)])
    added_labels = [STRUCK_CLASS] * struck_count + [BLANK_CLASS] * blank_count + [1] * one_count
    return normalize_glyphs(images), torch.cat([labels, torch.tensor(added_labels)])


def create_convolution(input_channels, output_channels, kernel_size=3):
    convolution = nn.Conv2d(input_channels, output_channels, kernel_size, padding=kernel_size // 2, bias=False)
    return [convolution, nn.BatchNorm2d(output_channels), nn.ReLU()]


def create_model():
    return nn.Sequential(
        *create_convolution(1, 16, 5),
        nn.MaxPool2d(2),
        *create_convolution(16, 32),
        nn.MaxPool2d(2),
        *create_convolution(32, 64),
        *create_convolution(64, 64),
        nn.MaxPool2d(3, 2),
        nn.Flatten(),
        nn.Dropout(0.15),
        nn.Linear(64 * 3 * 3, 128),
        nn.ReLU(),
        nn.Linear(128, STRUCK_CLASS + 1),
    ).to(memory_format=torch.channels_last)


def export_model(model, output_file):
    torch.onnx.export(
        nn.Sequential(model, nn.Softmax(1)).eval(),
        torch.zeros(1, 1, GLYPH_SIZE, GLYPH_SIZE),
        output_file,
        input_names=["glyphs"],
        output_names=["probabilities"],
        dynamic_axes={"glyphs": {0: "batch"}, "probabilities": {0: "batch"}},
        dynamo=False,
    )


def train_model(mnist_directory, output_file):
    torch.manual_seed(SEED)
    torch.set_num_threads(1)
    pixels, labels = load_training_set(mnist_directory)
    model = create_model()
    optimizer = torch.optim.AdamW(model.parameters(), weight_decay=0.02)
    batch_count = math.ceil(len(labels) / BATCH_SIZE)
    scheduler = torch.optim.lr_scheduler.OneCycleLR(optimizer, 0.004, total_steps=EPOCH_COUNT * batch_count)
    for epoch_index in range(EPOCH_COUNT):
        model.train()
        total_loss = 0
        for indices in torch.randperm(len(labels)).split(BATCH_SIZE):
            glyphs, targets = create_batch(pixels[indices], labels[indices])
            loss = functional.cross_entropy(model(glyphs), targets)
            optimizer.zero_grad()
            loss.backward()
            optimizer.step()
            scheduler.step()
            total_loss += loss.item()
        print(f"epoch {epoch_index + 1}: mean loss {total_loss / batch_count:.4f}", flush=True)
        export_model(model, output_file)


if __name__ == "__main__":
    train_model(Path(sys.argv[1]), sys.argv[2])
