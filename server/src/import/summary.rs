//! What the `import` command shows: a progress bar, then a summary.

use std::collections::BTreeMap;
use std::fmt;
use std::time::Duration;

use indicatif::{HumanCount, ProgressBar, ProgressFinish, ProgressStyle};
use rustc_hash::FxHashSet;

use super::Landmark;
use super::store::PlaceCounts;
use crate::coverage::Cell;
use crate::osm::OsmData;

const PROGRESS_TEMPLATE: &str = "{spinner} {msg:15} [{bar:30}] {bytes}/{total_bytes} {elapsed}";
const PROGRESS_TICK_INTERVAL: Duration = Duration::from_millis(100);

/// Draws on standard error, if that is a terminal, until it is dropped.
pub fn create_progress_bar() -> ProgressBar {
    let style = ProgressStyle::with_template(PROGRESS_TEMPLATE)
        .unwrap_or_else(|_| ProgressStyle::default_bar());
    let progress = ProgressBar::no_length()
        .with_style(style.progress_chars("=> "))
        .with_finish(ProgressFinish::AndClear);
    progress.enable_steady_tick(PROGRESS_TICK_INTERVAL);
    progress
}

#[derive(Debug)]
pub struct ImportSummary {
    pub node_count: usize,
    pub way_count: usize,
    pub relation_count: usize,
    pub category_counts: BTreeMap<String, usize>,
    pub merged_count: usize,
    pub place_counts: PlaceCounts,
    pub building_count: usize,
    pub covered_area_km2: f64,
}

impl ImportSummary {
    pub(super) fn new(
        data: &OsmData,
        landmarks: &[Landmark],
        building_count: usize,
        cells: &FxHashSet<Cell>,
    ) -> Self {
        let mut category_counts = BTreeMap::new();
        for landmark in landmarks {
            let category = format!("{:?}", landmark.feature_type.category).to_lowercase();
            *category_counts.entry(category).or_default() += 1;
        }
        Self {
            node_count: data.nodes().len(),
            way_count: data.ways().len(),
            relation_count: data.relations().len(),
            category_counts,
            merged_count: landmarks.iter().map(|l| l.merged_ids.len()).sum(),
            place_counts: PlaceCounts::default(),
            building_count,
            covered_area_km2: cells.iter().map(|cell| cell.compute_area_km2()).sum(),
        }
    }
}

impl fmt::Display for ImportSummary {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let format_count = |count: usize| HumanCount(count as u64);
        writeln!(
            formatter,
            "Read       {} nodes, {} ways, {} relations",
            format_count(self.node_count),
            format_count(self.way_count),
            format_count(self.relation_count),
        )?;
        writeln!(
            formatter,
            "Places     {} ({} added, {} updated, {} removed, {} duplicates merged)",
            format_count(self.category_counts.values().sum()),
            format_count(self.place_counts.added),
            format_count(self.place_counts.updated),
            format_count(self.place_counts.removed),
            format_count(self.merged_count),
        )?;
        for (category, &count) in &self.category_counts {
            writeln!(
                formatter,
                "             {category:<11}{}",
                format_count(count)
            )?;
        }
        writeln!(
            formatter,
            "Buildings  {}",
            format_count(self.building_count)
        )?;
        write!(formatter, "Coverage   {:.0} km²", self.covered_area_km2)
    }
}
