/** Shortens a park's name to fit the rim of its stamp: "Aoraki / Mount Cook National Park" becomes "Aoraki". */
export function getStampTitle(parkName: string): string {
  return parkName.replace(/ \/ .*| National Park$/i, '').replace(/^(Mount |Te Papa-Kura-o-)/, '');
}
