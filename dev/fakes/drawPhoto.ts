const WIDTH_PIXELS = 1280;
const HEIGHT_PIXELS = 960;
const WIRE_COLORS = ['#dc2626', '#111827', '#eab308', '#2563eb'];
const FUSE_COLORS = ['#dc2626', '#2563eb', '#eab308', '#16a34a', '#ea580c'];

const wires = WIRE_COLORS.map(
  (color, index) =>
    `<path d="M270 ${126 + index * 11} C350 ${120 + index * 14} 310 ${230 + index * 9} 430 ${226 + index * 14}" stroke="${color}" stroke-width="6" fill="none"/>`,
).join('');

const fuses = Array.from(
  { length: 18 },
  (_, index) =>
    `<rect x="${92 + (index % 6) * 38}" y="${80 + Math.floor(index / 6) * 50}" width="24" height="38" rx="4" fill="${FUSE_COLORS[(index * 2) % FUSE_COLORS.length]}"/>`,
).join('');

const VEHICLE_SCENE = `
  <rect x="-40" y="-40" width="480" height="250" fill="#a9c8e6"/>
  <path d="M-40 190V104H90V128H210V92H440V190Z" fill="#8496a8"/>
  <rect x="-40" y="190" width="480" height="150" fill="#5b6068"/>
  <ellipse cx="200" cy="244" rx="165" ry="12" fill="#0006"/>
  <path d="M48 222V112Q48 98 62 98H252Q268 98 278 112L312 160Q352 166 352 190V222Z" fill="#f1f5f9"/>
  <path d="M232 114H260L292 160H232Z" fill="#334155"/>
  <path d="M222 102V218M136 102V218" stroke="#cbd5e1" stroke-width="2"/>
  <path d="M48 178H340" stroke="#2563eb" stroke-width="9"/>
  <rect x="44" y="208" width="312" height="16" rx="5" fill="#334155"/>
  <g fill="#cbd5e1" stroke="#111827" stroke-width="13">
    <circle cx="108" cy="222" r="18"/><circle cx="292" cy="222" r="18"/>
  </g>`;

const FUSE_BOX_SCENE = `
  <rect x="-40" y="-40" width="480" height="380" fill="#57534e"/>
  <rect x="70" y="58" width="260" height="184" rx="14" fill="#1c1917" stroke="#0c0a09" stroke-width="8"/>
  ${fuses}
  <path d="M218 148C260 170 290 280 430 262" stroke="#ef4444" stroke-width="7" fill="none"/>
  <rect x="202" y="124" width="32" height="50" rx="5" fill="#0c0a09" stroke="#a8a29e"/>`;

const TRACKER_SCENE = `
  <rect x="-40" y="-40" width="480" height="380" fill="#3f4650"/>
  <path d="M-40 142H440" stroke="#8b939e" stroke-width="54"/>
  <path d="M-40 262C90 210 150 300 440 40" stroke="#20242b" stroke-width="22" fill="none"/>
  ${wires}
  <rect x="112" y="92" width="164" height="108" rx="12" fill="#14171c"/>
  <rect x="156" y="112" width="78" height="52" rx="3" fill="#f8fafc"/>
  <path d="M164 146H226" stroke="#111827" stroke-width="20" stroke-dasharray="2 1 1 2 3 1 1"/>
  <path d="M164 123H206" stroke="#64748b" stroke-width="5"/>
  <circle cx="186" cy="182" r="4" fill="#4ade80"/><circle cx="204" cy="182" r="4" fill="#4ade80"/>
  <path d="M136 88V204M254 88V204" stroke="#e7e5e4" stroke-width="7" stroke-linecap="round"/>`;

const SCENES = [VEHICLE_SCENE, FUSE_BOX_SCENE, TRACKER_SCENE];
let photoCount = 0;

/** Draws the next scene as a JPEG, with a random tilt so that no two files are identical. */
export async function drawPhoto(): Promise<Blob> {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300" width="${WIDTH_PIXELS}" height="${HEIGHT_PIXELS}">
      <radialGradient id="vignette" r="0.75">
        <stop offset="0.5" stop-opacity="0"/><stop offset="1" stop-opacity="0.5"/>
      </radialGradient>
      <g transform="rotate(${Math.random() * 8 - 4} 200 150)">${SCENES[photoCount++ % SCENES.length]}</g>
      <rect width="400" height="300" fill="url(#vignette)"/>
    </svg>`;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg.trim())}`;
  await image.decode();
  const canvas = new OffscreenCanvas(WIDTH_PIXELS, HEIGHT_PIXELS);
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
}
