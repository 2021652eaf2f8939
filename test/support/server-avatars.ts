import sharp from 'sharp';

const BACKGROUND_COLORS = ['#B9CFE0', '#D9CDB8', '#C2D6C4', '#DDC5C9', '#C9C7DD'];
const SKIN_COLORS = ['#F1C9A5', '#C68B59', '#8D5A3B', '#E3B088'];
const HAIR_COLORS = ['#2B2118', '#5A3A22', '#14161A', '#8A8580', '#3B2A20', '#A5652B', '#1F1A17'];
const SHIRT_COLORS = ['#35506B', '#7A3E48', '#3E6B55', '#4B4B55', '#B0793A', '#2E3440'];

/** A JPEG of a drawn head and shoulders, which shows no real person. */
export function drawAvatar(seed: number): Promise<Buffer> {
  const pickColor = (colors: string[]) => colors[seed % colors.length];
  const [skinColor, hairColor] = [SKIN_COLORS, HAIR_COLORS].map(pickColor);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="320" height="320" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${pickColor(BACKGROUND_COLORS)}"/>
    <rect x="26" y="13" width="48" height="${seed % 2 ? 38 : 64}" rx="23" fill="${hairColor}"/>
    <ellipse cx="50" cy="106" rx="40" ry="30" fill="${pickColor(SHIRT_COLORS)}"/>
    <rect x="42" y="60" width="16" height="24" rx="8" fill="${skinColor}"/>
    <ellipse cx="50" cy="46" rx="20" ry="24" fill="${skinColor}"/>
    <path d="M29 42Q30 18 50 19Q71 18 71 42Q62 34 58 28Q46 36 29 42" fill="${hairColor}"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
