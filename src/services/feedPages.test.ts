import { InfiniteQueryObserver } from "@tanstack/react-query";

import { createFeedOptions } from "@/hooks/screenQuery";

import { queryClient } from "./queryClient";

/** Opens an endless feed of consecutive numbers, and loads `nextPageCount` further pages. */
async function scrollFeed(nextPageCount: number) {
  const fetchPage = jest.fn(async ({ cursor = "0", min_size: minSize = 30 }) => ({
    results: Array.from({ length: minSize }, (_, index) => Number(cursor) + index),
    next_cursor: String(Number(cursor) + minSize),
  }));
  const observer = new InfiniteQueryObserver(queryClient, createFeedOptions(["feed"], fetchPage));
  await observer.refetch();
  for (let index = 0; index < nextPageCount; index += 1) {
    await observer.fetchNextPage();
  }
  fetchPage.mockClear();
  return { observer, fetchPage };
}

test("one request refetches every loaded page", async () => {
  const { observer, fetchPage } = await scrollFeed(2);

  await observer.refetch();

  expect(fetchPage.mock.calls).toEqual([[{ cursor: undefined, min_size: 120 }]]);
});

test("merged pages keep their items in order", async () => {
  const { observer } = await scrollFeed(2);

  expect(observer.getCurrentResult().data).toEqual([...Array(120).keys()]);
});

test("a refetch of 960 items loses none", async () => {
  const { observer } = await scrollFeed(5);

  const { data } = await observer.refetch();

  expect(data).toEqual([...Array(1000).keys()]);
});
