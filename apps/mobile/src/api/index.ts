export { api } from './client';
export { ApiFailure, isOffline, refusalOf } from './failure';
export {
  companyKey,
  refreshCompanyData,
  useCompanyList,
  useCompanyQuery,
  type PagedQuery
} from './queries';
export { queryClient } from './query-client';
