import type { ThumbnailDirectory } from "@/adapters/thumbnailDirectory";

const CACHE_NAME = "thumbnails";
const MODIFIED_AT_HEADER = "Modified-At";

/** Keeps each file as a response in the browser's Cache Storage. */
export const browserThumbnailDirectory: ThumbnailDirectory = {
  async listFiles() {
    const requests = await (await caches.open(CACHE_NAME)).keys();
    return Promise.all(
      requests.map(async ({ url }) => {
        const name = new URL(url).pathname.slice(1);
        const { headers } = await getResponse(name);
        return { name, modifiedAt: Number(headers.get(MODIFIED_AT_HEADER)) };
      }),
    );
  },

  readFile: async (name) => (await getResponse(name)).text(),

  async writeFile(name, text) {
    const headers = { [MODIFIED_AT_HEADER]: String(Date.now()) };
    await (await caches.open(CACHE_NAME)).put(`/${name}`, new Response(text, { headers }));
  },

  async deleteFile(name) {
    await (await caches.open(CACHE_NAME)).delete(`/${name}`);
  },
};

async function getResponse(name: string): Promise<Response> {
  const response = await caches.match(`/${name}`, { cacheName: CACHE_NAME });
  if (response === undefined) {
    throw new Error(`Cache "${CACHE_NAME}" has no file with name "${name}".`);
  }
  return response;
}
