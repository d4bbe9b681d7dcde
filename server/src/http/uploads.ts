import { mkdtemp, readFile, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import pLimit from 'p-limit';
import { ApiError } from '@homestand/domain/api/errors';
import { formatMegabytes, LIMITS } from '@homestand/domain/common/limits';
import { createTooLargeError, createValidationError } from './errors.ts';

/** A temporary file, which exists until its request's handler ends. */
export interface UploadedFile {
  path: string;
}

interface Upload {
  request: Request;
  response: Response;
  maxBytes: number;
  userId: string | undefined;
}

/** Text fields stay in memory while an upload waits. */
const FIELD_LIMITS = { fields: 20, fieldSize: 8 * 1024 };
const UNREADABLE_UPLOAD_ERRORS = { file: 'The upload could not be read. Try again.' };

const activeUploads = new Set<Upload>();
const enqueueProcessing = pLimit(1);

function checkUploadCount(uploadCount: number, maxCount: number, owner: string): void {
  if (uploadCount < maxCount) return;
  const message = `The limit is ${maxCount} uploads at a time for ${owner}. Try again in a minute.`;
  throw new ApiError(429, { code: 'rate_limited', message });
}

async function parseMultipartBody({ request, response, maxBytes }: Upload, directory: string): Promise<void> {
  // multer would wait forever for a request that the client has already aborted.
  if (request.destroyed) throw createValidationError(UNREADABLE_UPLOAD_ERRORS);
  const middleware = multer({ dest: directory, limits: { ...FIELD_LIMITS, fileSize: maxBytes, files: 1 } });
  try {
    await promisify(middleware.single('file'))(request, response);
  } catch (error) {
    const { code, syscall } = error as NodeJS.ErrnoException;
    if (code === 'LIMIT_FILE_SIZE') throw createTooLargeError(`The file can be at most ${formatMegabytes(maxBytes)}.`);
    // A failed write, as to a full disk, is the server's fault.
    throw syscall === 'open' || syscall === 'write' ? error : createValidationError(UNREADABLE_UPLOAD_ERRORS);
  }
  if (!request.file) throw createValidationError({ file: 'Choose a file.' });
}

/** Sets request.file and request.body for `callback`. The file goes to disk, so a slow or waiting upload holds no memory. */
export async function receiveUpload<Result>(upload: Upload, callback: () => Promise<Result>): Promise<Result> {
  const ownUploads = [...activeUploads].filter(({ userId }) => userId === upload.userId);
  checkUploadCount(ownUploads.length, LIMITS.concurrentUploadsPerAccount, 'one account');
  checkUploadCount(activeUploads.size, LIMITS.concurrentUploadsPerProcess, 'everyone together');
  activeUploads.add(upload);
  try {
    const directory = await mkdtemp(path.join(os.tmpdir(), 'homestand-upload-'));
    return await parseMultipartBody(upload, directory)
      .then(callback)
      .finally(() => rm(directory, { recursive: true, force: true, maxRetries: 1 }));
  } finally {
    activeUploads.delete(upload);
  }
}

/** Runs one callback at a time, because decoding one image or workbook can take hundreds of megabytes. */
export function processUpload<Result>(
  file: UploadedFile,
  callback: (content: Buffer) => Promise<Result>,
): Promise<Result> {
  return enqueueProcessing(async () => callback(await readFile(file.path)));
}
