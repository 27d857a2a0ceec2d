export { pickFolderInSystem as pickDriveFolder } from '@/platform/storage/pickedFolder';
