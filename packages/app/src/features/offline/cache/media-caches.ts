/** The service worker's image caches. They are separate so that thumbnails never evict a page. */
export const MEDIA_CACHES = [
  {
    cacheName: "cropmark-previews",
    urlPattern: /\/pages\/\d+\/(link-)?preview\?/,
    maxEntries: 200,
  },
  { cacheName: "cropmark-thumbnails", urlPattern: /\/pages\/\d+\/thumbnail\?/, maxEntries: 600 },
];
