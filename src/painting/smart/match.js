import { RGB_TO_WHITE_RELATIVE_XYZ } from '../color';

// The part of the stroke shader that says whether a pixel of the photo is the touched color.
export const MATCH_SHADER = `
uniform float matchesColor;
uniform float tolerance;
uniform float3 targetLab;

float matches(float2 at) {
    float3 srgb = float3(photo.eval(at).rgb);
    srgb = floor(srgb * 255.0 + 0.5) / 255.0;
    float3 linear = mix(srgb / 12.92, pow((srgb + 0.055) / 1.055, float3(2.4)), step(0.04045, srgb));
    float3 xyz = linear * float3x3(${RGB_TO_WHITE_RELATIVE_XYZ.flat().join(', ')});
    float3 root = pow(max(xyz, 0.008856), float3(1.0 / 3.0));
    float3 f = mix(xyz * 7.787037 + 16.0 / 116.0, root, step(0.008856, xyz));
    float3 off = float3(116.0 * f.y - 16.0, 500.0 * (f.x - f.y), 200.0 * (f.y - f.z)) - targetLab;
    return step(dot(off, off), tolerance * tolerance);
}`;

export function matchUniforms({ mode, brush, targetLab, match }) {
    'worklet';
    if (mode !== 'smart') return [0, 0, 0, 0, 0];
    const { rule, tolerance } = match ?? { rule: 'distance', tolerance: brush.tolerance };
    if (rule !== 'distance') throw new Error(`Unknown Smart rule: ${rule}`);
    return [1, tolerance, ...targetLab];
}
