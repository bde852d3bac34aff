import { device } from "./device-state";

export const Paths = { cache: { uri: "file:///cache", list: () => [] } };

function listFileUris(rootUri) {
  return [...device.cachedFileUris].filter((uri) => `${uri}/`.startsWith(`${rootUri}/`));
}

export class Directory {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join("/");
  }

  get exists() {
    return listFileUris(this.uri).length > 0;
  }

  create() {}

  delete() {
    for (const uri of listFileUris(this.uri)) device.cachedFileUris.delete(uri);
  }
}

export class File extends Directory {
  static async downloadFileAsync(url, destination) {
    device.downloadedUrls.push(url);
    device.cachedFileUris.add(destination.uri);
    return destination;
  }
}
