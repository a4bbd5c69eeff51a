//! Places, sources and walking routes for the Yonder app.
