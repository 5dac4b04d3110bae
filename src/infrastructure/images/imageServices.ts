import type { ImageServices } from '../../domain/services/images';
import { imagePicker } from './imagePicker';
import { imageResizer } from './imageResizer';

export const imageServices: ImageServices = { imagePicker, imageResizer };
