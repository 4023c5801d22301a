const PINCH_START_MS = 300;
// A finger that stays this near to where it came to rest has not moved.
const STILL_POINTS = 20;
// How many times faster than the other one finger of a pinch may go.
const PINCH_LEAD = 4;

const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

// Turns touches ({ id, x, y, isPen } in layout points) into strokes and pinches. Each has a role:
//   active   paints if it is the only one, and pinches otherwise
//   resting  lies beside the photo, and counts only once it moves
//   hand     shared the glass with a pen, and never counts
export function createTouchReader({ stroke, pinch, isOnPhoto }) {
    const contacts = new Map();
    let painter = null;
    let pinchStart = null;

    const inRole = (...roles) => [...contacts.values()].filter(({ role }) => roles.includes(role));

    function spread() {
        const [{ at: a }, { at: b }] = inRole('active');
        return { focus: { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 }, span: distance(a, b) || 1 };
    }

    // The pinch starts afresh whenever its fingers change, so the photo never jumps.
    function regrip() {
        if (pinchStart) pinch.end();
        pinchStart = inRole('active').length > 1 ? spread() : null;
        if (pinchStart) pinch.start();
    }

    function startStroke(contact, time) {
        regrip();
        painter = Object.assign(contact, { since: time });
        stroke.start(contact.origin);
    }

    function endStroke(keep) {
        if (!painter) return;
        painter = null;
        stroke.end(keep);
    }

    // Whether a stroke that is cut short was more than the start of something else.
    const isMeant = (time, partnerReach = 0) =>
        time - painter.since >= PINCH_START_MS &&
        painter.reach >= STILL_POINTS + PINCH_LEAD * partnerReach;

    function activate(finger, time) {
        const isAlone =
            inRole('active').length === 0 && !inRole('hand').some(({ at }) => isOnPhoto(at));
        finger.role = 'active';
        if (painter) endStroke(isMeant(time, finger.reach));
        else if (isAlone) startStroke(finger, time);
    }

    function landFinger(finger, time) {
        let hasPartner = false;
        inRole('active', 'resting').forEach((other) => {
            const isOnIt = other === painter ? other.hasMetPhoto : isOnPhoto(other.at);
            if (time - other.since < PINCH_START_MS && other.reach < STILL_POINTS) {
                other.role = 'active';
                hasPartner = true;
            } else if (!isOnIt) {
                if (other === painter) endStroke(false);
                Object.assign(other, { role: 'resting', origin: other.at, reach: 0 });
            }
        });
        if (hasPartner || finger.hasMetPhoto) activate(finger, time);
    }

    function landPen(pen, time) {
        endStroke(false);
        contacts.forEach((other) => (other.role = 'hand'));
        pen.role = 'active';
        startStroke(pen, time);
    }

    function land(touch, time) {
        const contact = {
            role: 'resting',
            at: touch,
            origin: touch,
            reach: 0,
            since: time,
            hasMetPhoto: isOnPhoto(touch),
        };
        if (painter?.origin.isPen) contact.role = 'hand';
        else if (touch.isPen) landPen(contact, time);
        else landFinger(contact, time);
        contacts.set(touch.id, contact);
    }

    function follow(touch, time) {
        const contact = contacts.get(touch.id);
        if (!contact || distance(contact.at, touch) === 0) return;
        contact.at = touch;
        contact.reach = Math.max(contact.reach, distance(contact.origin, touch));
        contact.hasMetPhoto ||= isOnPhoto(touch);
        if (contact.role === 'resting' && contact.reach >= STILL_POINTS) {
            activate(contact, time);
            regrip();
        }
        if (contact === painter) stroke.extend(touch, time - painter.since);
    }

    const painterAmong = (touches) => touches.find(({ id }) => contacts.get(id) === painter);

    function forget(touches) {
        touches.forEach(({ id }) => contacts.delete(id));
        regrip();
    }

    return {
        down(touches, time) {
            touches.forEach((touch) => land(touch, time));
            regrip();
        },
        move(touches, time) {
            touches.forEach((touch) => follow(touch, time));
            if (!pinchStart) return;
            const { focus, span } = spread();
            pinch.move({ from: pinchStart.focus, to: focus, factor: span / pinchStart.span });
        },
        up(touches, time) {
            const lift = painterAmong(touches);
            if (lift) {
                follow(lift, time);
                endStroke(true);
            }
            forget(touches);
        },
        // The system took the touches for itself. With a palm, a tablet cancels the pen as well.
        cancel(touches, time) {
            if (painterAmong(touches)) {
                endStroke(isMeant(time) || (touches.length > 1 && painter.origin.isPen === true));
            }
            forget(touches);
        },
        // A rotation, the background or a button took the canvas away. The stroke is kept.
        interrupt() {
            contacts.clear();
            endStroke(true);
            regrip();
        },
    };
}
