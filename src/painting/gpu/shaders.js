import mapValues from 'lodash/mapValues';
import { GREY_WEIGHTS } from '../color';
import { MATCH_SHADERS } from '../smart/match';

// Everything is computed in float: half has only 16 bits on tablets.
// The shaders that write a mask pack four neighbouring pixels into one RGBA pixel, so that
// what is read back is already one byte a pixel.

export const SEGMENTS_PER_PASS = 32;
export const MAX_PREVIEW_REDUCTION = 16;

const strokeWith = (matchShader) => `
uniform shader photo;
uniform shader before;
uniform shader soFar;
${matchShader}

uniform float outer;
uniform float fade;
uniform float opacity;
uniform float erases;
uniform float2 photoOffset;
uniform float maskTop;
uniform float segmentCount;
uniform float4 segments[${SEGMENTS_PER_PASS}];

float4 squaredDistance(float4 xs, float y) {
    float4 nearest = float4(1e12);
    for (int i = 0; i < ${SEGMENTS_PER_PASS}; i++) {
        if (float(i) >= segmentCount) break;
        float4 segment = segments[i];
        float2 along = segment.zw;
        float4 dx = xs - segment.x;
        float dy = y - segment.y;
        float4 t = saturate((dx * along.x + dy * along.y) / max(dot(along, along), 1e-8));
        float4 offX = dx - t * along.x;
        float4 offY = dy - t * along.y;
        nearest = min(nearest, offX * offX + offY * offY);
    }
    return nearest;
}

half4 main(float2 at) {
    float4 xs = floor(at.x) * 4.0 + float4(0.5, 1.5, 2.5, 3.5);
    float y = floor(at.y) + 0.5;
    float4 falloff = saturate((outer - sqrt(squaredDistance(xs, y))) / fade);
    float4 match = float4(1.0);
    if (matchesColor > 0.0 && falloff != float4(0.0)) {
        match = matchFour(float2(xs.x, y) + photoOffset);
    }
    float2 inMasks = at + float2(0.0, maskTop);
    float4 mask = floor(float4(before.eval(inMasks)) * 255.0 + 0.5);
    float4 earlier = float4(soFar.eval(inMasks));
    if (erases > 0.0) {
        return half4(min(earlier, floor(mask - mask * falloff * opacity / 100.0 + 1e-4) / 255.0));
    }
    // The match is a ceiling, as opacity is, so that a second pass adds nothing to a faint one.
    float4 raised = mask + max(255.0 * opacity / 100.0 * match - mask, 0.0) * falloff;
    return half4(max(earlier, floor(raised + 0.5001) / 255.0));
}`;

// The mean of the source pixels that one preview pixel covers.
const average = `
uniform shader source;
uniform float2 origin;
uniform float reduction;

float4 average(float2 pixel) {
    float taps = ceil(reduction * 0.75);
    // A camera's photo on a tablet's screen: far quicker without the loops.
    if (taps == 2.0) {
        float4 at = origin.xyxy + (pixel.xyxy + float4(0.25, 0.25, 0.75, 0.75)) * reduction;
        float4 above = float4(source.eval(at.xy)) + source.eval(at.zy);
        return (above + source.eval(at.xw) + source.eval(at.zw)) / 4.0;
    }
    float4 sum = float4(0.0);
    for (float j = 0.5; j < ${MAX_PREVIEW_REDUCTION * 0.75}; j++) {
        if (j > taps) break;
        for (float i = 0.5; i < ${MAX_PREVIEW_REDUCTION * 0.75}; i++) {
            if (i > taps) break;
            sum += float4(source.eval(origin + (pixel + float2(i, j) / taps) * reduction));
        }
    }
    return sum / (taps * taps);
}`;

const previewPhoto = `${average}
half4 main(float2 at) {
    return half4(half3(average(floor(at)).rgb), 1.0);
}`;

const previewMask = `${average}
half4 main(float2 at) {
    float2 first = floor(at) * float2(4.0, 1.0);
    float2 next = float2(1.0, 0.0);
    return half4(average(first).a, average(first + next).a,
                 average(first + 2.0 * next).a, average(first + 3.0 * next).a);
}`;

const greying = `
uniform shader photo;

float greyOf(float3 color) {
    return dot(color, float3(${GREY_WEIGHTS}));
}`;

const grey = `${greying}
half4 main(float2 at) {
    return half4(half3(greyOf(photo.eval(at).rgb)), 1.0);
}`;

const coloring = `${greying}
uniform shader mask;

float3 splashAt(float2 at) {
    float3 color = float3(photo.eval(at).rgb);
    return mix(float3(greyOf(color)), color, float(mask.eval(at).a));
}`;

const splash = `${coloring}
half4 main(float2 at) {
    return half4(half3(splashAt(at)), 1.0);
}`;

// Catmull-Rom, widened by the reduction: Skia's own cubic is not, and so aliases. Up to a
// reduction of 2, its middle lobe spans four pixels and each side lobe two, and one linear
// sample reads a pair. The side lobes sharpen brightness alone, as JPEG keeps color at half size.
const reducedSplash = `${coloring}
uniform float2 origin;
uniform float2 reduction;

float4 catmullRom(float4 offsets) {
    float4 d = min(abs(offsets), 2.0);
    float4 middle = (1.5 * d - 2.5) * d * d + 1.0;
    return mix(middle, ((2.5 - 0.5 * d) * d - 4.0) * d + 2.0, step(1.0, d));
}

// Along one axis: two samples for the middle lobe, then one for each side lobe.
float4 placeSamples(float centre, float width, out float4 weights) {
    float2 edges = floor(centre + float2(-width, width) - 0.5) + 1.5;
    float4 pairs = edges.xxxy + float4(0.0, 2.0, -2.0, 0.0);
    float4 first = catmullRom((pairs - centre) / width);
    float4 second = catmullRom((pairs + 1.0 - centre) / width);
    first.y = max(first.y, 0.0);
    second.y = max(second.y, 0.0);
    weights = first + second;
    return pairs + saturate(abs(second) / max(abs(weights), 1e-6));
}

half4 main(float2 at) {
    float2 centre = origin + at * reduction;
    float4 across;
    float4 down;
    float4 x = placeSamples(centre.x, reduction.x, across);
    float4 y = placeSamples(centre.y, reduction.y, down);
    float2 middle = float2(across.x + across.y, down.x + down.y);
    float3 color = down.x * (across.x * splashAt(float2(x.x, y.x)) + across.y * splashAt(float2(x.y, y.x)))
        + down.y * (across.x * splashAt(float2(x.x, y.y)) + across.y * splashAt(float2(x.y, y.y)));
    color /= middle.x * middle.y;
    float2 corner = floor(centre + 0.5);
    float4 weights = float4(across.zw * middle.y, down.zw * middle.x);
    float3 sides = weights.x * photo.eval(float2(x.z, corner.y)).rgb
        + weights.y * photo.eval(float2(x.w, corner.y)).rgb
        + weights.z * photo.eval(float2(corner.x, y.z)).rgb
        + weights.w * photo.eval(float2(corner.x, y.w)).rgb;
    float sideWeight = dot(weights, float4(1.0));
    color += greyOf(sides - color * sideWeight) / (middle.x * middle.y + sideWeight);
    return half4(half3(saturate(color)), 1.0);
}`;

export const SHADERS = {
    ...mapValues(MATCH_SHADERS, strokeWith),
    previewPhoto,
    previewMask,
    grey,
    splash,
    reducedSplash,
};
