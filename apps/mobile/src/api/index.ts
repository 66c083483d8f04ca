export { api } from './client';
export { ApiFailure, isOffline, refusalOf } from './failure';
export { useCompanyList, type PagedQuery } from './lists';
export { companyKey, refreshCompanyData, useCompanyQuery } from './queries';
export { queryClient } from './query-client';
