import { z } from "zod";

import { MAX_SCALE_NAME_LENGTH } from "@/config/limits";

import { MAX_LENGTH_TEXT_LENGTH } from "./services/length-text";
import { DRAWING_UNITS, REAL_UNITS } from "./services/length-units";
import { isScaleInRange } from "./services/scale-definition";

const scaleNameSchema = z.string().min(1).max(MAX_SCALE_NAME_LENGTH);
const lengthTextSchema = z.string().max(MAX_LENGTH_TEXT_LENGTH);
const drawingUnitSchema = z.enum(DRAWING_UNITS);
const realUnitSchema = z.enum(REAL_UNITS);

const scaleDefinitionSchema = z
  .discriminatedUnion("kind", [
    z.object({ kind: z.literal("ratio"), ratio: z.number().positive() }),
    z.object({
      kind: z.literal("unitPair"),
      drawLen: z.number().positive(),
      drawUnit: drawingUnitSchema,
      realLen: z.number().positive(),
      realUnit: realUnitSchema,
    }),
  ])
  .refine(isScaleInRange, "The scale's ratio is outside MIN_SCALE_RATIO to MAX_SCALE_RATIO");

export const customScaleSchema = scaleDefinitionSchema.and(
  z.object({ id: z.string().min(1), name: scaleNameSchema, createdAt: z.iso.datetime() }),
);
export type CustomScale = z.infer<typeof customScaleSchema>;

/** A copy of a scale's values, which outlives the custom scale. A built-in scale has no name. */
const scaleSnapshotSchema = scaleDefinitionSchema.and(
  z.object({ name: scaleNameSchema.optional() }),
);
export type ScaleSnapshot = z.infer<typeof scaleSnapshotSchema>;

/** The unit gives the direction: m and ft are real lengths, the others drawing lengths. */
const lengthFieldsSchema = z.object({
  length: lengthTextSchema,
  unit: z.enum([...DRAWING_UNITS, ...REAL_UNITS]),
});
export type LengthFields = z.infer<typeof lengthFieldsSchema>;

const areaFieldsSchema = z.object({
  width: lengthTextSchema,
  height: lengthTextSchema,
  unit: drawingUnitSchema,
});
export type AreaFields = z.infer<typeof areaFieldsSchema>;

const findFieldsSchema = z.object({
  measuredLength: lengthTextSchema,
  measuredUnit: drawingUnitSchema,
  realLength: lengthTextSchema,
  realUnit: realUnitSchema,
});
export type FindFields = z.infer<typeof findFieldsSchema>;

/** The inputs of one calculation, as History stores them and the route takes them. */
export const scaleInputsSchema = z.discriminatedUnion("mode", [
  lengthFieldsSchema.extend({ mode: z.literal("length"), scale: scaleSnapshotSchema }),
  areaFieldsSchema.extend({ mode: z.literal("area"), scale: scaleSnapshotSchema }),
  findFieldsSchema.extend({ mode: z.literal("find") }),
]);
export type ScaleInputs = z.infer<typeof scaleInputsSchema>;

/** Everything on the Scales screen. */
export const scalesDraftSchema = z.object({
  mode: z.enum(["length", "area", "find"]),
  scale: scaleSnapshotSchema,
  length: lengthFieldsSchema,
  area: areaFieldsSchema,
  find: findFieldsSchema,
});
export type ScalesDraft = z.infer<typeof scalesDraftSchema>;
