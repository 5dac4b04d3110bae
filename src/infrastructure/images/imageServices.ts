import type { ImageServices } from '../../domain/services/images';

export const imageServices: ImageServices = {};
