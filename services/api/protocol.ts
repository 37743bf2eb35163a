/** The server refuses to sync with a version below its `MIN_PROTOCOL_VERSION`. */
export const PROTOCOL_VERSION = 1;
export const PROTOCOL_VERSION_HEADER = 'Fanlight-Protocol-Version';

/** The server applies no change from a device that names an epoch other than its own. */
export const DATABASE_EPOCH_HEADER = 'Fanlight-Database-Epoch';
