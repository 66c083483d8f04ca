export { ApiFailure, isOffline, refusalOf } from './failure';

export { companyKey, refreshCompanyData, useCompanyQuery } from './queries';
export { queryClient } from './query-client';
