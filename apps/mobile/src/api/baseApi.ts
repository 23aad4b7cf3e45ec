import { createApi } from '@reduxjs/toolkit/query/react';

import { baseQuery } from './baseQuery';

/** `api.generated.ts` adds the endpoints and tags. Other modules import `api` from there. */
export const baseApi = createApi({
  baseQuery,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
