import { z } from 'zod';
import type { OfficeRouter } from '../office/office-router';
import { listQuerySchema } from '../office/urls';
import { ReviewPage } from './pages/ReviewPage';
import { listReviewCases } from './review-queries';

const reviewQuerySchema = listQuerySchema.extend({
  status: z.enum(['open', 'resolved']).catch('open'),
});

export function addReviewRoutes(router: OfficeRouter): void {
  router.addPage('/review', async (context, request) => {
    const { status, page } = reviewQuerySchema.parse(request.query);
    return <ReviewPage cases={await listReviewCases(context, status, page)} status={status} />;
  });
}
