export function FavouritesStrip() {
  return null;
}
