//! Heights from the `height` and `building:levels` tags.

use super::Tags;

const METERS_PER_FOOT: f64 = 0.3048;
const INCHES_PER_FOOT: f64 = 12.0;
const LEVEL_HEIGHT_M: f64 = 3.2;
/// A larger value is an altitude or a typing error.
const MAX_HEIGHT_M: f64 = 1000.0;
const MAX_ELEVATION_M: f64 = 9000.0;

impl Tags {
    pub fn get_height_m(&self) -> Option<f64> {
        ["height", "building:height"]
            .into_iter()
            .find_map(|key| parse_height_m(self.get(key)?))
    }

    /// Metres above sea level, for a point above it.
    pub fn get_elevation_m(&self) -> Option<f64> {
        let (elevation_m, unit) = split_number(self.get("ele")?)?;
        (matches!(unit, "" | "m") && elevation_m <= MAX_ELEVATION_M).then_some(elevation_m)
    }

    pub fn estimate_height_from_levels_m(&self) -> Option<f64> {
        let (level_count, unit) = split_number(self.get("building:levels")?)?;
        Some(level_count * LEVEL_HEIGHT_M)
            .filter(|&height_m| unit.is_empty() && is_plausible(height_m))
    }
}

/// Accepts metres (`4`, `0,8`, `6m`) and feet (`30 ft`, `12' 6"`).
fn parse_height_m(value: &str) -> Option<f64> {
    let (number, unit) = split_number(value)?;
    let height_m = match unit.to_lowercase().as_str() {
        "" | "m" | "meter" | "meters" | "metre" | "metres" => number,
        "'" | "’" | "′" | "ft" | "foot" | "feet" => number * METERS_PER_FOOT,
        _ => {
            let (inches, unit) = split_number(unit.strip_prefix(['\'', '’', '′'])?)?;
            matches!(unit, "" | "\"" | "”" | "″" | "''")
                .then_some((number + inches / INCHES_PER_FOOT) * METERS_PER_FOOT)?
        }
    };
    let rounded_m = (height_m * 100.0).round() / 100.0;
    is_plausible(rounded_m).then_some(rounded_m)
}

fn split_number(text: &str) -> Option<(f64, &str)> {
    let text = text.trim();
    let unit = text.trim_start_matches(|c: char| c.is_ascii_digit() || c == '.' || c == ',');
    let digits = text.strip_suffix(unit)?;
    // In "1,063 ft" the comma separates thousands.
    let is_grouped = digits
        .split_once(',')
        .is_some_and(|(whole, rest)| whole != "0" && rest.len() == 3);
    let number = digits.replace(',', if is_grouped { "" } else { "." });
    Some((number.parse().ok()?, unit.trim_start()))
}

fn is_plausible(height_m: f64) -> bool {
    height_m > 0.0 && height_m <= MAX_HEIGHT_M
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    #[test]
    fn parses_metric_and_imperial_heights() {
        for (value, expected_m) in [
            ("4", 4.0),
            ("1.35", 1.35),
            ("0,8", 0.8),
            ("6m", 6.0),
            (" 12 Metres", 12.0),
            ("30 ft", 9.14),
            ("1,063 ft", 324.0),
            ("7'4\"", 2.24),
            ("12' 6\"", 3.81),
        ] {
            assert_eq!(parse_height_m(value), Some(expected_m), "{value}");
        }
    }

    #[test]
    fn rejects_ambiguous_and_implausible_heights() {
        for value in [
            "", "tall", "-3", "0", "10-12", "5;7", "3 floors", "NaN", "1e2", "8848",
        ] {
            assert_eq!(parse_height_m(value), None, "{value}");
        }
    }

    #[test]
    fn estimates_height_from_levels() {
        let tags = Tags::from_iter([("building:levels", "5")]);
        assert_eq!(tags.estimate_height_from_levels_m(), Some(16.0));
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default() })]

        #[test]
        fn any_value_gives_a_plausible_height_or_none(value in "(?s).*|[0-9.,]{0,6} ?['’m]?[0-9.,]{0,4}.?") {
            let tags = Tags::from_iter([("height", &value), ("building:levels", &value)]);
            prop_assert!(tags.get_height_m().is_none_or(is_plausible));
            prop_assert!(tags.estimate_height_from_levels_m().is_none_or(is_plausible));
        }
    }
}
