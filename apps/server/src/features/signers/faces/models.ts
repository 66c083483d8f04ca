import { readFile } from 'node:fs/promises';
import { env, InferenceSession, Tensor } from 'onnxruntime-web';
import { sample, type InputFormat, type Raster, type View } from './raster';

type Planes = InputFormat['planes'];
const RGB: Planes = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1]
];
const BGR = RGB.toReversed();
const GREY: Planes = [[0.299, 0.587, 0.114]];

export const FORMATS = {
  detect: { width: 320, height: 240, planes: RGB, subtract: 127, divide: 128, smoothing: 3 },
  landmark: { width: 64, height: 64, planes: GREY, subtract: 0, divide: 256, smoothing: 4 },
  feature: { width: 112, height: 112, planes: RGB, subtract: 127, divide: 128, smoothing: 4 },
  liveness: { width: 128, height: 128, planes: BGR, subtract: 0, divide: 1, smoothing: 1 }
} satisfies Record<string, InputFormat>;

type ModelName = keyof typeof FORMATS;

/** Shows a model one view of a picture, and answers with its outputs in order. */
export type Models = (name: ModelName, raster: Raster, view: View) => Promise<Float32Array[]>;

/** `folder` holds the models and the runtime, as the build copies them. Nothing is downloaded. */
export function openModels(folder: URL): Models {
  env.wasm.numThreads = 1;
  env.wasm.wasmPaths = folder.href;
  const sessions: Partial<Record<ModelName, InferenceSession>> = {};

  return async (name, raster, view) => {
    const session = (sessions[name] ??= await InferenceSession.create(
      await readFile(new URL(`fr_${name}.onnx`, folder)),
      { logSeverityLevel: 3 }
    ));
    const format = FORMATS[name];
    const shape = [1, format.planes.length, format.height, format.width];
    const outputs = await session.run({ input: new Tensor(sample(raster, view, format), shape) });
    return session.outputNames.map(output => outputs[output]?.data as Float32Array);
  };
}
