export interface ImageServices {}
