import { assertContextReady } from '../contexts/context-change.js';
import type { ContextView } from '../contexts/context.schemas.js';
import { getContext } from '../contexts/context.service.js';
import type { Dependencies } from '../dependencies.js';
import type { SegmentView } from '../segments/segment.schemas.js';
import { listSegments } from '../segments/segment.service.js';
import type { ExportedFile, ExportFormat } from './export.schemas.js';
import { toBaseName } from './file-name.js';
import { formatRecap } from './recap-format.js';
import { formatMarkdown, formatWebVtt } from './transcript-formats.js';

interface FileFormat {
  extension: string;
  mimeType: string;
  formatContent: (context: ContextView, segments: SegmentView[]) => string;
}

const FILE_FORMATS: Record<ExportFormat, FileFormat> = {
  recap: { extension: 'txt', mimeType: 'text/plain', formatContent: formatRecap },
  markdown: { extension: 'md', mimeType: 'text/markdown', formatContent: formatMarkdown },
  webvtt: {
    extension: 'vtt',
    mimeType: 'text/vtt',
    formatContent: (_context, segments) => formatWebVtt(segments),
  },
};

export async function exportContext(
  dependencies: Dependencies,
  userId: string,
  contextId: string,
  format: ExportFormat
): Promise<ExportedFile> {
  const context = await getContext(dependencies, userId, contextId);
  assertContextReady(context);
  const { items: segments } = await listSegments(dependencies, userId, contextId);
  const { extension, mimeType, formatContent } = FILE_FORMATS[format];
  return {
    fileName: `${toBaseName(context.title)}.${extension}`,
    mimeType,
    content: formatContent(context, segments),
  };
}
