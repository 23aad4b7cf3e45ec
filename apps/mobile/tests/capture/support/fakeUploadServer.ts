import type { FileUploadRequest } from '../../../src/native/fileUploader';
import {
  createContextListItem,
  createErrorResponse,
  personalWorkspace,
  SESSION_TOKEN,
  teamWorkspace,
  type FakeRequest,
  type Fakes,
} from '../../support';
import { digestAudio } from './audio';

interface StoredContext {
  id: string;
  workspaceId: string;
  status: string;
  chunkCount: number | null;
  chunks: (Uint8Array | undefined)[];
}

/** `respond` applies the request. `requestName` is `create`, `chunk 0`, `finish` and so on. */
type Interceptor = (requestName: string, respond: () => unknown) => unknown;

/** Serves the upload routes from memory, with the real server's idempotency and error codes. */
export function createFakeUploadServer({ server, fileStore, fileUploader }: Fakes) {
  const state = {
    contexts: new Map<string, StoredContext>(),
    deletedIds: new Set<string>(),
    validTokens: new Set([SESSION_TOKEN]),
    workspaceIds: new Set([personalWorkspace.id, teamWorkspace.id]),
    requestNames: [] as string[],
    intercept: null as Interceptor | null,
    /** The audio of each context whose upload is complete, by context id. */
    getFinishedAudio: () =>
      Object.fromEntries(
        [...state.contexts.values()]
          .filter(context => context.chunkCount && listMissingIndexes(context).length === 0)
          .map(({ id, chunks }) => [id, digestAudio(...(chunks as Uint8Array[]))])
      ),
    deleteContext(id: string) {
      state.contexts.delete(id);
      state.deletedIds.add(id);
    },
  };

  function serveRequest(
    requestName: string,
    sessionToken: string | undefined,
    apply: () => unknown
  ) {
    state.requestNames.push(requestName);
    const respond = () =>
      state.validTokens.has(sessionToken ?? '')
        ? apply()
        : createErrorResponse(401, 'unauthorized');
    return state.intercept ? state.intercept(requestName, respond) : respond();
  }

  function applyToContext(id: string, apply: (context: StoredContext) => unknown) {
    const context = state.contexts.get(id);
    if (state.deletedIds.has(id)) return createErrorResponse(410, 'context_deleted');
    if (!context || !state.workspaceIds.has(context.workspaceId)) return createNotFound();
    apply(context);
    const missingChunkIndexes = listMissingIndexes(context);
    return { ...createContextListItem(), ...context, chunks: undefined, missingChunkIndexes };
  }

  function addRoute(
    route: string,
    name: string,
    apply: (id: string, body: StoredContext) => unknown
  ) {
    server.setResponse(route, ({ params, body, sessionToken }: FakeRequest) =>
      serveRequest(name, sessionToken, () => apply(params.id ?? body.id, body))
    );
  }

  addRoute('POST /contexts', 'create', (id, body) => {
    if (!state.workspaceIds.has(body.workspaceId)) {
      return createErrorResponse(404, 'workspace_not_found');
    }
    if (!state.deletedIds.has(id)) {
      const context = state.contexts.get(id) ?? {
        ...body,
        status: 'recording',
        chunkCount: null,
        chunks: [],
      };
      state.contexts.set(id, { ...context, workspaceId: body.workspaceId });
    }
    return applyToContext(id, () => undefined);
  });
  addRoute('PATCH /contexts/:id', 'update', (id, body) =>
    applyToContext(id, context => Object.assign(context, body))
  );
  addRoute('POST /contexts/:id/finish', 'finish', (id, body) =>
    applyToContext(id, context => Object.assign(context, body, { status: 'processing' }))
  );
  addRoute('GET /contexts/:id', 'get', id =>
    state.contexts.has(id) ? applyToContext(id, () => undefined) : createNotFound()
  );
  addRoute('DELETE /contexts/:id', 'delete', id =>
    state.contexts.has(id) ? state.deleteContext(id) : createNotFound()
  );

  fileUploader.uploadFile.mockImplementation(
    async ({ url, headers, fileUri }: FileUploadRequest) => {
      const [id = '', , chunkIndex] = url.split('/').slice(-3);
      const bytes = fileStore.files.get(fileUri);
      if (!bytes) throw new Error(`No file at ${fileUri}`);
      const sessionToken = headers.Authorization?.replace('Bearer ', '');
      const result = await serveRequest(`chunk ${chunkIndex}`, sessionToken, () =>
        applyToContext(id, context => (context.chunks[Number(chunkIndex)] = bytes))
      );
      if (result instanceof Response) return { status: result.status, body: await result.text() };
      return { status: 204, body: '' };
    }
  );

  return state;
}

function listMissingIndexes({ chunkCount, chunks }: StoredContext) {
  return [...Array(chunkCount ?? 0).keys()].filter(index => !chunks[index]);
}

function createNotFound() {
  return createErrorResponse(404, 'context_not_found');
}
