import { api, type ExportContextApiArg, type ExportedFile } from '../api/api.generated';

const ACCOUNT_EXPORT_TIMEOUT_MS = 5 * 60_000;

/** Declared as mutations, because an export is requested by a press and never cached. */
export const { useDownloadContextMutation, useDownloadAccountMutation } = api.injectEndpoints({
  endpoints: build => ({
    downloadContext: build.mutation<ExportedFile, ExportContextApiArg>({
      query: ({ id, format }) => ({ url: `/contexts/${id}/export`, params: { format } }),
    }),
    downloadAccount: build.mutation<string, void>({
      query: () => ({
        url: '/me/export',
        responseHandler: 'text',
        timeout: ACCOUNT_EXPORT_TIMEOUT_MS,
      }),
    }),
  }),
});
