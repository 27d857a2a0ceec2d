import type * as Info from 'basic-ftp/dist/FileInfo.js';
import type * as Replies from 'basic-ftp/dist/parseControlResponse.js';
import type * as Listings from 'basic-ftp/dist/parseList.js';
import type * as MachineListings from 'basic-ftp/dist/parseListMLSD.js';

export function loadParsers(): typeof Info & typeof Replies & typeof Listings & typeof MachineListings;
