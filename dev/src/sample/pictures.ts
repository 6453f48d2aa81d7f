import sharp from 'sharp';

export async function drawSignature(): Promise<string> {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="480" height="240">
      <rect width="480" height="240" fill="white"/>
      <path fill="none" stroke="black" stroke-width="4" stroke-linecap="round"
        d="M70 160 C150 30 170 70 110 150 S190 90 200 135 S235 95 250 135 S300 70 305 130
           S360 110 410 100 M120 185 Q260 160 390 165"/>
    </svg>`;
  const png = await sharp(Buffer.from(svg)).png({ palette: true }).toBuffer();
  return png.toString('base64');
}

/** A wall-mounted inverter, with its lamp red for a fault or green once it works. */
export function drawInverter(isWorking: boolean): Promise<Buffer> {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
      <rect width="1200" height="900" fill="#cfc6b4"/>
      <path d="M500 700V900M580 700V900M700 700Q700 820 1200 820" fill="none" stroke="#26262b" stroke-width="18"/>
      <rect x="375" y="135" width="480" height="600" rx="36" fill="#a59d8c"/>
      <rect x="360" y="120" width="480" height="600" rx="36" fill="#f4f5f7"/>
      <rect x="440" y="220" width="320" height="150" rx="14" fill="#1d2a33"/>
      <rect x="470" y="280" width="${isWorking ? 240 : 24}" height="30" fill="#8fd6ff"/>
      <circle cx="600" cy="440" r="22" fill="${isWorking ? '#1fa94f' : '#e0261c'}"/>
      <path d="M440 560H760M440 595H760M440 630H760" stroke="#c3c7ce" stroke-width="12"/>
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
