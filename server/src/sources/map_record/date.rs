//! OpenStreetMap's `start_date` notation as English.

use std::sync::LazyLock;

use chrono::NaiveDate;
use regex::Regex;

static YEAR: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"^(?:([1-9][0-9]{2,3}s?)(?:-[0-9]{2})?|0*([1-9][0-9]{0,4}) ?BCE?|-0*([1-9][0-9]{0,4})|0+([1-9][0-9]{0,2}))$")
        .expect("the pattern is valid")
});
static CENTURY: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"^(?:(early|mid|late) )?C([1-9][0-9]?)$").expect("the pattern is valid")
});

/// Returns words that complete "It dates from", or `None` for a notation that is not understood.
pub fn describe_date(value: &str) -> Option<String> {
    let value = value.trim();
    if let Some((start, end)) = value.split_once("..").or_else(|| split_year_range(value)) {
        return Some(format!(
            "between {} and {}",
            describe_period(start)?,
            describe_period(end)?
        ));
    }
    let qualifiers = [
        ("~", "about "),
        ("c.", "about "),
        ("before ", "before "),
        ("after ", "after "),
        ("", ""),
    ];
    qualifiers.into_iter().find_map(|(prefix, words)| {
        Some(format!(
            "{words}{}",
            describe_period(value.strip_prefix(prefix)?.trim())?
        ))
    })
}

fn split_year_range(value: &str) -> Option<(&str, &str)> {
    value
        .split_once(['-', '–'])
        .filter(|(start, end)| start.len() == 4 && end.len() == 4 && !end.contains('-'))
}

fn describe_period(value: &str) -> Option<String> {
    if let Ok(day) = NaiveDate::parse_from_str(value, "%Y-%m-%d") {
        return Some(day.format("%-d %B %-Y").to_string());
    }
    if let Some(century) = CENTURY.captures(value) {
        let part = century
            .get(1)
            .map(|part| format!("{} ", part.as_str()))
            .unwrap_or_default();
        return Some(format!(
            "the {part}{} century",
            format_ordinal(century[2].parse().ok()?)
        ));
    }
    let year = YEAR.captures(value)?;
    if let Some(year_bc) = year.get(2).or(year.get(3)) {
        return Some(format!("{} BC", year_bc.as_str()));
    }
    let year = year.get(1).or(year.get(4))?.as_str();
    Some(if year.ends_with('s') {
        format!("the {year}")
    } else {
        year.to_owned()
    })
}

fn format_ordinal(number: u8) -> String {
    let suffix = match (number, number % 10) {
        (11..=13, _) => "th",
        (_, 1) => "st",
        (_, 2) => "nd",
        (_, 3) => "rd",
        _ => "th",
    };
    format!("{number}{suffix}")
}
