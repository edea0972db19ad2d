export const PreviewMapView = null;
