import type { Guess } from '@flower/domain/reading/page';
import { readFile } from 'node:fs/promises';
import * as ort from 'onnxruntime-web';
import { DetectionService, Image, type Box, type OrtInferenceSession, type OrtModule } from 'paddleocr';
import sharp, { type Region } from 'sharp';
import { parse } from 'yaml';
import { figureDecoder, type Frame } from './decoding';
import { cutOut, STRIP_HEIGHT, type Pixels, type Strip, type View } from './strips';
import { tilesOf } from './tiles';

export interface ModelFiles {
  detector: string;
  recogniser: string;
  /** PaddleOCR's YAML, or a character on each line. */
  dictionary: string;
}

export interface Networks {
  alphabet: string[];
  /** Each strip runs along its longer side. */
  detect: (pixels: Pixels) => Promise<Strip[]>;
  /** The strip lies in the first `span` frames. */
  recognise: (pixels: Pixels, strip: Strip, view: View) => Promise<{ frames: Frame[]; span: number }>;
  decodeFigure: (frames: Frame[]) => Guess[];
}

/** More finds no more, and takes far more memory. */
const DETECTED_PIXELS = 960 * 704;

async function readAlphabet(file: string): Promise<string[]> {
  const text = await readFile(file, 'utf8');
  const characters: string[] = /\.ya?ml$/.test(file)
    ? parse(text, { schema: 'failsafe' }).PostProcess.character_dict
    : text.replace(/\r?\n$/, '').split(/\r?\n/);
  return ['', ...characters, ' '];
}

function stripOf({ points }: Box, scaleX: number, scaleY: number): Strip {
  const [a, b, c] = points!;
  const side = (from: typeof a, to: typeof a) => {
    const [x, y] = [(to.x - from.x) * scaleX, (to.y - from.y) * scaleY];
    return { length: Math.hypot(x, y), angle: Math.atan2(y, x) };
  };
  const [long, short] = [side(a, b), side(b, c)].sort((one, other) => other.length - one.length);
  return { x: ((a.x + c.x) / 2) * scaleX, y: ((a.y + c.y) / 2) * scaleY, ...long!, thickness: short!.length };
}

export async function loadNetworks(files: ModelFiles): Promise<Networks> {
  ort.env.wasm.numThreads = 1;
  const open = async (file: string) => ort.InferenceSession.create(await readFile(file), { logSeverityLevel: 3 });
  const detector = new DetectionService(
    ort as unknown as OrtModule,
    (await open(files.detector)) as unknown as OrtInferenceSession,
    { channelOrder: 'bgr', maxSideLength: 4000, boxScoreThreshold: 0.45, minimumAreaThreshold: 10 },
  );
  const recogniser = await open(files.recogniser);
  const alphabet = await readAlphabet(files.dictionary);

  async function detectIn({ data, ...size }: Pixels, area: Region): Promise<Strip[]> {
    const scale = Math.min(Math.sqrt(DETECTED_PIXELS / (area.width * area.height)), 2);
    const fit = (side: number): number => Math.max(Math.round((side * scale) / 32), 1) * 32;
    const [width, height] = [fit(area.width), fit(area.height)];
    const small = await sharp(data, { raw: { ...size, channels: 3 } })
      .extract(area)
      .resize(width, height, { fit: 'fill' })
      .raw()
      .toBuffer();
    return (await detector.run(new Image(width, height, 3, small)))
      .map((box) => stripOf(box, area.width / width, area.height / height))
      .map((strip) => ({ ...strip, x: strip.x + area.left, y: strip.y + area.top }));
  }

  return {
    alphabet,
    decodeFigure: figureDecoder(alphabet),

    async detect(pixels) {
      const strips: Strip[] = [];
      for (const { area, owns } of tilesOf(pixels)) strips.push(...(await detectIn(pixels, area)).filter(owns));
      return strips;
    },

    async recognise(pixels, strip, view) {
      const { planes, width, filled } = cutOut(pixels, strip, view);
      const input = new ort.Tensor('float32', planes, [1, 3, STRIP_HEIGHT, width]);
      const output = (await recogniser.run({ [recogniser.inputNames[0]!]: input }))[recogniser.outputNames[0]!]!;
      const [, count = 0, classes = 0] = output.dims;
      if (classes !== alphabet.length)
        throw new Error(
          `The recogniser knows ${classes - 2} characters, but its dictionary lists ${alphabet.length - 2}`,
        );
      const all = output.data as Float32Array;
      const frames = Array.from({ length: count }, (_, at) => all.subarray(at * classes, (at + 1) * classes));
      return { frames, span: (count * filled) / width };
    },
  };
}
