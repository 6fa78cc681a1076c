export type { Call, DownloadedFile, Reply, UploadedFile } from './handler';
export { decodeCursor, mapPage, newestFirst, toPage } from './paging';
export { notFound, Refusal } from './refusal';
