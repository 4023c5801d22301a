import { Skia, TileMode } from '@shopify/react-native-skia';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import PictureView from '../../device/PictureView';
import { brushProfile } from '../../painting/brush';
import { boundsOf } from '../../painting/geometry';
import graphics from '../../painting/gpu/mainGraphics';
import { disposing } from '../../painting/gpu/skiaObjects';
import { palette } from '../../styles/theme';

const HEIGHT = 120;

function drawDot(canvas, brush, size) {
    const { outer, fade } = brushProfile(brush, 1);
    const centre = { x: size.width / 2, y: size.height / 2 };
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

// The brush at its real size. Of a large one, a band across its middle shows.
export default function BrushDot({ brush, width }) {
    const view = useRef(null);

    useEffect(() => {
        const bounds = boundsOf({ width, height: HEIGHT });
        view.current.requestDraw(() => ({
            drawing: graphics.makeDrawing(bounds, (canvas) => drawDot(canvas, brush, bounds)),
        }));
    }, [brush, width]);

    return (
        <View role="img" aria-label="Brush preview" style={styles.well}>
            <PictureView ref={view} size={{ width, height: HEIGHT }} />
        </View>
    );
}

const styles = StyleSheet.create({
    well: { backgroundColor: palette.charcoal },
});
