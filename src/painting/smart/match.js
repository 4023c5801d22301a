import { RGB_TO_WHITE_RELATIVE_XYZ } from '../color';

// Stored strokes are replayed through this file, so no number in it may change. Another way to
// match is another rule.

// The numbers that a stroke's `match` holds under each rule.
const RULES = {
    distance: ['tolerance'],
    shades: ['tolerance', 'hueBelow', 'hueAbove', 'chromaFloor', 'colorfulness'],
};

export function isKnownMatch(match) {
    'worklet';
    return (
        Object.keys(RULES).includes(match.rule) &&
        RULES[match.rule].every((name) => Number.isFinite(match[name]))
    );
}

// A JPEG's color noise comes in grains of this many pixels.
const GRAIN = 2;

const declare = (names) => names.map((name) => `uniform float ${name};`).join('\n');

const COMMON = `
uniform float matchesColor;
uniform float grain;
uniform float3 targetLab;

float3 toLab(float3 srgb) {
    srgb = floor(srgb * 255.0 + 0.5) / 255.0;
    float3 linear = mix(srgb / 12.92, pow((srgb + 0.055) / 1.055, float3(2.4)), step(0.04045, srgb));
    float3 xyz = linear * float3x3(${RGB_TO_WHITE_RELATIVE_XYZ.flat().join(', ')});
    float3 root = pow(max(xyz, 0.008856), float3(1.0 / 3.0));
    float3 f = mix(xyz * 7.787037 + 16.0 / 116.0, root, step(0.008856, xyz));
    return float3(116.0 * f.y - 16.0, 500.0 * (f.x - f.y), 200.0 * (f.y - f.z));
}`;

const DISTANCE = `${declare(RULES.distance)}

float matches(float3 lab) {
    float3 off = lab - targetLab;
    return step(dot(off, off), tolerance * tolerance);
}`;

const SHADES = `${declare(RULES.shades)}

// Green, and how far red and blue are from it, which parts a pixel's tint from its brightness.
float3 tintAt(float2 at) {
    float3 srgb = float3(photo.eval(at).rgb);
    return srgb - float3(srgb.g, 0.0, srgb.g);
}

// The median of a pixel and four around it. A mean would carry color across edges.
float3 withoutNoise(float2 at) {
    float3 left = tintAt(at - float2(grain, 0.0));
    float3 right = tintAt(at + float2(grain, 0.0));
    float3 above = tintAt(at - float2(0.0, grain));
    float3 below = tintAt(at + float2(0.0, grain));
    float3 one = max(min(left, right), min(above, below));
    float3 other = min(max(left, right), max(above, below));
    float3 tint = clamp(tintAt(at), min(one, other), max(one, other));
    return saturate(tint + float3(tint.g, 0.0, tint.g));
}

float matchesHue(float3 lab) {
    float across = targetLab.y * lab.z - targetLab.z * lab.y;
    float turn = degrees(atan(across, dot(targetLab.yz, lab.yz) + 1e-4));
    float limit = turn < 0.0 ? hueBelow : hueAbove;
    float hueFade = 2.0 + 0.3 * limit;
    // Shadow lowers chroma and glare keeps hue. So what is light, or off in hue, needs more chroma.
    float light = 0.5 + 0.5 * (lab.x + 16.0) / (targetLab.x + 16.0);
    float chroma = length(lab.yz) / (light * (1.0 + turn * turn / (limit * limit)));
    float chromaFade = min(0.5 * chromaFloor, 0.6 * (length(targetLab.yz) - chromaFloor)) + 1e-3;
    return (1.0 - smoothstep(limit - hueFade, limit + hueFade, abs(turn)))
        * smoothstep(chromaFloor - chromaFade, chromaFloor + chromaFade, chroma);
}

// A grey has no hue to follow, so its shades are the colors near it, with lightness counting little.
float matchesGrey(float3 off) {
    float radius = 2.0 + 0.3 * tolerance;
    return 1.0 - smoothstep(0.5 * radius, 1.5 * radius, length(off * float3(0.25, 1.0, 1.0)));
}

float matches(float3 lab) {
    return mix(matchesGrey(lab - targetLab), matchesHue(lab), colorfulness);
}`;

const matchShader = (rule, colorAt) => `${COMMON}
${rule}

float matchAt(float2 at) {
    return matches(toLab(${colorAt}));
}

float4 matchFour(float2 first) {
    float2 next = float2(1.0, 0.0);
    return float4(matchAt(first), matchAt(first + next),
                  matchAt(first + 2.0 * next), matchAt(first + 3.0 * next));
}`;

// The part of each stroke shader that says how far a pixel is the touched color, from 0 to 1.
// They are separate because a software GPU pays for both sides of a branch.
export const MATCH_SHADERS = {
    stroke: matchShader(DISTANCE, 'photo.eval(at).rgb'),
    shadesStroke: matchShader(SHADES, 'withoutNoise(at)'),
    // Reducing a photo has already evened out its noise.
    reducedShadesStroke: matchShader(SHADES, 'photo.eval(at).rgb'),
};

// The name of a stroke's shader, on a photo at `scale`, and its first uniforms.
export function matchFor({ mode, brush, targetLab, match: stored }, scale) {
    'worklet';
    const match = stored ?? { rule: 'distance', tolerance: brush.tolerance };
    if (!isKnownMatch(match)) throw new Error(`Unknown Smart rule: ${match.rule}`);
    const shades = scale < 1 ? 'reducedShadesStroke' : 'shadesStroke';
    return {
        shader: match.rule === 'shades' ? shades : 'stroke',
        uniforms: [mode === 'smart' ? 1 : 0, Math.round(GRAIN * scale)].concat(
            targetLab ?? [0, 0, 0],
            RULES[match.rule].map((name) => match[name]),
        ),
    };
}
