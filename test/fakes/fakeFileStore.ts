export { createMemoryFileStore as createFakeFileStore } from '../../dev/services/memoryFileStore';
