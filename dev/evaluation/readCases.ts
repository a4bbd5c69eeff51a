import {readFileSync} from 'node:fs';
import * as v from 'valibot';
import type {IdentificationCase} from './evaluateCases';

const poseSchema = v.object({
  lat: v.number(),
  lon: v.number(),
  accuracyM: v.number(),
  headingDeg: v.number(),
  headingAccuracyDeg: v.number(),
  pitchDeg: v.number(),
});

const lineSchema = v.pipe(
  v.string(),
  v.trim(),
  v.parseJson(),
  v.object({
    kind: v.picklist(['landmark', 'insideArea']),
    expectedIds: v.array(v.string()),
    exactPose: poseSchema,
    noisyPose: poseSchema,
  }),
);

/** Reads a file with one JSON case per line. */
export function readCases(path: string): IdentificationCase[] {
  return readFileSync(path, 'utf8')
    .split('\n')
    .flatMap((line, index) => {
      if (line.trim() === '') {
        return [];
      }
      const result = v.safeParse(lineSchema, line);
      if (!result.success) {
        throw new Error(`${path}:${index + 1} is not a case:\n${v.summarize(result.issues)}`);
      }
      return [result.output];
    });
}
