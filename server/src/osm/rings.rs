//! Joins the ways of a multipolygon into rings, and the rings into polygons.

use geo::{Area, Contains, InteriorPoint, MultiPolygon, Polygon};
use rustc_hash::FxHashMap;

use super::{Position, unwrap_longitude};

/// Concatenates paths that share an endpoint.
pub fn join_paths(paths: Vec<Vec<Position>>) -> Vec<Vec<Position>> {
    let mut indexes_by_endpoint: FxHashMap<Position, Vec<usize>> = FxHashMap::default();
    for (index, path) in paths.iter().enumerate() {
        if path.first() != path.last() {
            for endpoint in [path[0], path[path.len() - 1]] {
                indexes_by_endpoint.entry(endpoint).or_default().push(index);
            }
        }
    }

    let mut unused: Vec<Option<Vec<Position>>> = paths.into_iter().map(Some).collect();
    let mut chains = Vec::new();
    for index in 0..unused.len() {
        let Some(mut chain) = unused[index].take() else {
            continue;
        };
        for _direction in 0..2 {
            while chain.first() != chain.last() {
                let end = chain[chain.len() - 1];
                let neighbors = &indexes_by_endpoint[&end];
                let Some(mut next) = neighbors.iter().find_map(|&index| unused[index].take())
                else {
                    break;
                };
                if next[0] != end {
                    next.reverse();
                }
                chain.extend(&next[1..]);
            }
            chain.reverse();
        }
        chains.push(chain);
    }
    chains
}

/// Extends each chain by the nearest other chain until its own start is nearer.
pub fn bridge_gaps(mut chains: Vec<Vec<Position>>) -> Vec<Vec<Position>> {
    let mut rings = Vec::new();
    while let Some(mut ring) = chains.pop() {
        loop {
            let end = ring[ring.len() - 1].to_coord();
            let measure_gap = |position: Position| {
                let offset = unwrap_longitude(position.to_coord(), end.x) - end;
                offset.x.hypot(offset.y)
            };
            let nearest = chains
                .iter()
                .enumerate()
                .flat_map(|(index, chain)| {
                    [
                        (measure_gap(chain[0]), index, false),
                        (measure_gap(chain[chain.len() - 1]), index, true),
                    ]
                })
                .min_by(|a, b| a.0.total_cmp(&b.0))
                .filter(|&(gap, ..)| gap < measure_gap(ring[0]));
            let Some((_, index, is_reversed)) = nearest else {
                break;
            };
            let mut next = chains.swap_remove(index);
            if is_reversed {
                next.reverse();
            }
            ring.extend(next);
        }
        rings.push(ring);
    }
    rings
}

pub struct Ring {
    pub polygon: Polygon,
    pub can_be_outer: bool,
}

pub fn nest_rings(mut rings: Vec<Ring>) -> MultiPolygon {
    rings.sort_by_cached_key(|ring| std::cmp::Reverse(ring.polygon.unsigned_area().to_bits()));
    let mut polygons: Vec<Polygon> = Vec::new();
    for ring in rings {
        let parent = (!polygons.is_empty())
            .then(|| ring.polygon.interior_point())
            .flatten()
            .and_then(|point| polygons.iter_mut().find(|parent| parent.contains(&point)));
        match parent {
            Some(parent) => parent.interiors_push(ring.polygon.into_inner().0),
            None if ring.can_be_outer => polygons.push(ring.polygon),
            None => {}
        }
    }
    MultiPolygon(polygons)
}
