import { readFile } from 'node:fs/promises';
import { env, InferenceSession, Tensor } from 'onnxruntime-web';
import { getItemAt } from '@homestand/domain/common/collections';

// The other cores are the API's.
env.wasm.numThreads = 1;

/** Returns the output split along its last axis: one array of class probabilities per item or time step. */
type RunModel = (input: Float32Array, shape: number[]) => Promise<Float32Array[]>;

/** For an ONNX model with one input and one output. It loads on the first call. */
export function createModelRunner(modelPath: string): RunModel {
  let loading: Promise<InferenceSession> | undefined;
  return async (input, shape) => {
    const session = await (loading ??= readFile(modelPath).then((model) =>
      InferenceSession.create(model, { logSeverityLevel: 3 }),
    ));
    const outputs = await session.run({ [getItemAt(session.inputNames, 0)]: new Tensor(input, shape) });
    const { data, dims } = getItemAt(Object.values(outputs), 0);
    const classCount = getItemAt(dims, dims.length - 1);
    return Array.from({ length: data.length / classCount }, (_value, index) =>
      (data as Float32Array).subarray(index * classCount, (index + 1) * classCount),
    );
  };
}
