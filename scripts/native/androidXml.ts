import { XML } from 'expo/config-plugins';
import { z } from 'zod';

export type XmlAttributes = Record<string, string>;

export interface AndroidManifest {
  permissions: XmlAttributes[];
  application: XmlAttributes;
  activities: XmlAttributes[];
}

/** The `exclude` elements of each section. A section that is absent has none. */
export interface DataExtractionRules {
  'cloud-backup': XmlAttributes[];
  'device-transfer': XmlAttributes[];
}

// The parser returns a string for an element that has neither attributes nor child elements.
function createElementSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<z.output<z.ZodObject<Shape>>> {
  return z.preprocess((element) => (typeof element === 'string' ? {} : element), z.object(shape));
}

const attributesSchema = z.record(z.string(), z.string()).default({});

const attributeListSchema = z
  .array(createElementSchema({ $: attributesSchema }).transform((element) => element.$))
  .default([]);

const manifestSchema = z.object({
  manifest: createElementSchema({
    'uses-permission': attributeListSchema,
    'uses-permission-sdk-23': attributeListSchema,
    application: z
      .array(createElementSchema({ $: attributesSchema, activity: attributeListSchema }))
      .default([]),
  }),
});

const sectionSchema = z
  .array(createElementSchema({ exclude: attributeListSchema }))
  .default([])
  .transform((sections) => sections.flatMap((section) => section.exclude));

const rulesSchema = z.object({
  'data-extraction-rules': createElementSchema({
    'cloud-backup': sectionSchema,
    'device-transfer': sectionSchema,
  }),
});

export async function parseAndroidManifest(xml: string): Promise<AndroidManifest> {
  const { manifest } = manifestSchema.parse(await XML.parseXMLAsync(xml));
  return {
    permissions: [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']],
    application: manifest.application[0]?.$ ?? {},
    activities: manifest.application[0]?.activity ?? [],
  };
}

export async function parseDataExtractionRules(xml: string): Promise<DataExtractionRules> {
  return rulesSchema.parse(await XML.parseXMLAsync(xml))['data-extraction-rules'];
}
