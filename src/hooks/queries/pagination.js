import { getNextCursor } from '../../api/client';

const flattenPages = ({ pages }) => pages.flatMap((page) => page.results);

/** `useInfiniteQuery` options for a cursor-paginated route. `data` is the flat list of results. */
export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: getNextCursor,
  select: flattenPages,
};
