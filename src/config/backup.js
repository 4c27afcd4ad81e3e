export const BACKUP_EXTENSION = 'lendtag';
export const MAX_BACKUP_GIGABYTES = 1;
export const MAX_BACKUP_BYTES = MAX_BACKUP_GIGABYTES * 1024 ** 3;
