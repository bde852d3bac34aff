import { device } from "./device-state";

export const Paths = { cache: { uri: "file:///cache", list: () => [] } };

export class Directory {
  exists = false;

  constructor(parent, name) {
    this.uri = `${parent.uri}/${name}`;
  }

  create() {
    this.exists = true;
  }
}

export class File extends Directory {
  static async downloadFileAsync(url, destination) {
    device.downloadedUrls.push(url);
    return destination;
  }
}
