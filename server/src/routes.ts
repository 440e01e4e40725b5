import { areaRoutes } from './features/areas/routes';
import { authRoutes } from './features/auth/routes';
import { catalogueRoutes } from './features/catalogue/routes';
import { listingRoutes } from './features/listings/routes';
import { manageRoutes } from './features/manage/routes';
import { monthRoutes } from './features/month/routes';
import { regularRoutes } from './features/regulars/routes';
import { reportRoutes } from './features/reports/routes';
import { requestRoutes } from './features/requests/routes';
import { reviewRoutes } from './features/review/routes';
import { serviceRoutes } from './features/service/routes';
import type { Route } from './http/route';

export const routes: readonly Route[] = [
  ...serviceRoutes,
  ...authRoutes,
  ...catalogueRoutes,
  ...listingRoutes,
  ...manageRoutes,
  ...requestRoutes,
  ...monthRoutes,
  ...regularRoutes,
  ...reportRoutes,
  ...reviewRoutes,
  ...areaRoutes,
];
