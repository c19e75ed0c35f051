// TanStack Query refetches a feed with one request per page, so its pages are kept as one.
import { type QueryFunctionContext, type QueryKey, replaceEqualDeep } from "@tanstack/react-query";
import { z } from "zod";

// The server's limit for `min_size`.
const MAX_PAGE_SIZE = 500;

const feedSchema = z.object({ pages: z.array(z.looseObject({ results: z.array(z.unknown()) })) });

export interface FeedPage<Item> {
  results: Item[];
  next_cursor: string | null;
}

export interface PageParameters {
  cursor?: string;
  min_size?: number;
}

/** Returns the options of an infinite query whose pages `fetchPage` requests. */
export function createPageOptions<Page extends FeedPage<unknown>>(
  fetchPage: (parameters: PageParameters) => Promise<Page>,
) {
  return {
    queryFn({ client, queryKey, pageParam }: QueryFunctionContext<QueryKey, string>) {
      const loadedItems = listPages(client.getQueryData(queryKey)).flatMap((page) => page.results);
      const minSize = Math.min(loadedItems.length, MAX_PAGE_SIZE);
      return fetchPage({ cursor: pageParam || undefined, min_size: minSize || undefined });
    },
    initialPageParam: "",
    getNextPageParam: (page: Page) => page.next_cursor,
    structuralSharing: (oldData: unknown, newData: unknown) =>
      replaceEqualDeep(oldData, mergePages(newData)),
  };
}

/** Returns the first page with the results of all pages, for a route that has further fields. */
export function joinPages<Page extends FeedPage<unknown>>({ pages }: { pages: Page[] }): Page {
  return pages.reduce((joinedPage, page) => ({
    ...joinedPage,
    results: [...joinedPage.results, ...page.results],
  }));
}

/** `data` is a feed or, because `structuralSharing` also receives that, the result of `select`. */
function mergePages(data: unknown): unknown {
  const pages = listPages(data);
  const results = pages.flatMap((page) => page.results);
  if (pages.length < 2 || results.length > MAX_PAGE_SIZE) {
    return data;
  }
  return { pages: [{ ...pages.at(-1), results }], pageParams: [""] };
}

function listPages(data: unknown) {
  return feedSchema.safeParse(data).data?.pages ?? [];
}
