import { Skia, TileMode } from '@shopify/react-native-skia';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import PictureView from '../../device/PictureView';
import { brushProfile } from '../../painting/brush';
import { boundsOf } from '../../painting/geometry';
import graphics from '../../painting/gpu/mainGraphics';
import { disposing } from '../../painting/gpu/skiaObjects';
import { common, palette } from '../../styles/theme';

// Holds the largest, softest brush at its real size.
const FULL_SIDE = 304;

function drawDot(canvas, brush, side) {
    const { outer, fade } = brushProfile(brush, side / FULL_SIDE);
    const centre = { x: side / 2, y: side / 2 };
    const colors = [palette.white, `${palette.white}00`].map((color) => Skia.Color(color));
    disposing((own) => {
        const paint = own(Skia.Paint());
        paint.setShader(
            own(
                Skia.Shader.MakeRadialGradient(
                    centre,
                    outer,
                    colors,
                    [1 - fade / outer, 1],
                    TileMode.Clamp,
                ),
            ),
        );
        paint.setAlphaf(brush.opacity / 100);
        canvas.drawPaint(paint);
    });
}

export default function BrushDot({ brush, isSmall }) {
    const view = useRef(null);
    const side = isSmall ? 112 : FULL_SIDE;

    useEffect(() => {
        const bounds = boundsOf({ width: side, height: side });
        view.current.requestDraw(() => ({
            drawing: graphics.makeDrawing(bounds, (canvas) => drawDot(canvas, brush, side)),
        }));
    }, [brush, side]);

    return (
        <View role="img" aria-label="Brush preview" style={styles.well}>
            <PictureView ref={view} size={{ width: side, height: side }} />
        </View>
    );
}

const styles = StyleSheet.create({
    well: { ...common.centred, borderRadius: 10, backgroundColor: palette.charcoal },
});
