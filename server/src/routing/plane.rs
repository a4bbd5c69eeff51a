//! Planar geometry in metres, with `x` east and `y` north.

use geo::Coord;

/// Avoids `f64::hypot`, whose overflow protection is the largest cost of the A* heuristic.
pub fn measure_distance(start: Coord, end: Coord) -> f64 {
    let delta = end - start;
    (delta.x * delta.x + delta.y * delta.y).sqrt()
}

pub fn measure_length(points: &[Coord]) -> f64 {
    points
        .windows(2)
        .map(|pair| measure_distance(pair[0], pair[1]))
        .sum()
}

/// Returns the signed angle from one direction to another in degrees; positive is to the right.
pub fn measure_turn(incoming: Coord, outgoing: Coord) -> f64 {
    let cross = incoming.y * outgoing.x - incoming.x * outgoing.y;
    let dot = incoming.x * outgoing.x + incoming.y * outgoing.y;
    cross.atan2(dot).to_degrees()
}

/// Returns the point `distance_m` along the polyline that starts at `start`, or its last point.
pub fn interpolate_along<'a>(
    start: Coord,
    following: impl IntoIterator<Item = &'a Coord>,
    distance_m: f64,
) -> Coord {
    let mut current = start;
    let mut remaining_m = distance_m;
    for &next in following {
        let length_m = measure_distance(current, next);
        if length_m > remaining_m {
            return current + (next - current) * (remaining_m / length_m);
        }
        remaining_m -= length_m;
        current = next;
    }
    current
}

/// Shortens a segment by `margin_m` at both ends. Returns `None` when nothing remains.
pub fn trim_segment(start: Coord, end: Coord, margin_m: f64) -> Option<geo::Line> {
    let length_m = measure_distance(start, end);
    (length_m > 2.0 * margin_m).then(|| {
        let margin = (end - start) * (margin_m / length_m);
        geo::Line::new(start + margin, end - margin)
    })
}
