const FEATHER_ANGLES_DEGREES = [-102, -81, -60, -39, -18, 3, 24];
const FEATHER_PATH = 'M0-50L-63-388C-72-446-40-492 0-500C40-492 72-446 63-388Z';
const BODY_PATH =
  'M470 660C480 592 560 566 640 548C664 490 712 458 766 462C812 466 846 494 860 532L930 556L864 584' +
  'C862 606 858 626 856 648C846 772 764 850 660 850C546 850 458 760 470 660Z';
const WING_PATH = 'M462 712C560 772 790 770 742 626C752 738 570 742 462 704Z';
const LEGS_PATH = 'M628 836L640 916H676M700 836L724 916H760';

/** Returns SVG markup for the white fantail in a 1000×1000 box. The eye, wing and gaps are transparent. */
export function drawFantail(): string {
  const feathers = FEATHER_ANGLES_DEGREES.map(
    (angle) => `<path d="${FEATHER_PATH}" transform="translate(510 630) rotate(${angle})" fill="#fff"/>`,
  ).join('');

  return `<mask id="fantail">
      ${feathers}
      <path d="${BODY_PATH}" stroke="#000" stroke-width="42" stroke-linejoin="round"/>
      <path d="${BODY_PATH}" fill="#fff"/>
      <path d="${LEGS_PATH}" fill="none" stroke="#fff" stroke-width="17" stroke-linecap="round" stroke-linejoin="round"/>
      <path d="${WING_PATH}" stroke="#000" stroke-width="6" stroke-linejoin="round"/>
      <circle cx="786" cy="540" r="18"/>
    </mask>
    <rect width="1000" height="1000" fill="#fff" mask="url(#fantail)"/>`;
}
