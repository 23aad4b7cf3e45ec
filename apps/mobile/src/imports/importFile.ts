import { DateTime } from 'luxon';

import { api, type Context } from '../api/api.generated';
import { describeErrorCode, UserFacingError } from '../api/errorMessages';
import { uploadFile } from '../api/uploadFile';
import type { PickedDocument } from '../native/documentPicker';
import type { FileUploadRequest } from '../native/fileUploader';
import type { AppThunk } from '../state/store';

const MAX_FILE_BYTES = 500 * 1024 * 1024;

interface ImportOptions extends Pick<FileUploadRequest, 'signal' | 'onProgress'> {
  workspaceId: string;
  file: PickedDocument;
}

export function importFile({
  workspaceId,
  file,
  ...uploadOptions
}: ImportOptions): AppThunk<Promise<Context>> {
  return async (dispatch, _getState, { clock }) => {
    // A phone sends the whole body before it reads the server's refusal.
    if ((file.sizeBytes ?? 0) > MAX_FILE_BYTES) {
      throw new UserFacingError(describeErrorCode('file_too_large'));
    }
    const query = new URLSearchParams({
      workspaceId,
      fileName: file.name,
      startedAt: new Date(clock.getTimeMs()).toISOString(),
      timeZone: DateTime.local().zoneName,
    });
    const path = `/contexts/import?${query.toString()}`;
    const context = await dispatch(
      uploadFile({ ...uploadOptions, method: 'POST', path, fileUri: file.uri })
    );
    dispatch(api.util.invalidateTags(['Contexts']));
    return context as Context;
  };
}
