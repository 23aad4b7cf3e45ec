import { z } from 'zod';

export const exportQuerySchema = z.object({
  format: z.enum(['recap', 'markdown', 'webvtt']).meta({ id: 'ExportFormat' }),
});

export type ExportFormat = z.output<typeof exportQuerySchema>['format'];

export const exportedFileSchema = z
  .object({ fileName: z.string(), mimeType: z.string(), content: z.string() })
  .meta({ id: 'ExportedFile' });

export type ExportedFile = z.output<typeof exportedFileSchema>;
