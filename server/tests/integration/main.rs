//! Tests against a real PostgreSQL server, which `DATABASE_URL` locates.
#![allow(clippy::unwrap_used, reason = "a panic is how a test helper fails")]

mod download;
mod faults;
mod http;
mod import;
mod places;
mod routing;
mod sources;
mod startup;
mod support;
