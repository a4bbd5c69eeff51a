use std::{error::Error, path::PathBuf, process::ExitCode};

use clap::{Parser, Subcommand};
use yonder_server::{config::Config, database, download, http, import, logging, server, sources};

#[derive(Parser)]
#[command(version, about)]
struct Arguments {
    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
enum Command {
    /// Serve the HTTP API and run background jobs
    Serve,
    /// Create the database if it is missing, and apply pending migrations
    Migrate,
    /// Import an OpenStreetMap extract
    Import {
        /// Path, HTTPS URL or s3:// URL of an .osm.pbf or .osm file
        extract: String,
    },
    /// Import source records that the operator supplies
    ImportSources {
        /// Path of a JSON array of source records
        file: PathBuf,
    },
    /// Print the OpenAPI document
    Openapi,
}

fn main() -> ExitCode {
    match run_command(Arguments::parse().command) {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error}");
            ExitCode::FAILURE
        }
    }
}

fn run_command(command: Command) -> Result<(), Box<dyn Error>> {
    // Loading `.env` modifies the environment, so it precedes the runtime's threads.
    let config = Config::load()?;
    logging::install_subscriber();
    tokio::runtime::Runtime::new()?.block_on(async {
        match command {
            Command::Serve => server::serve_until_signal(config).await?,
            Command::Migrate => database::open_pool(&config.database).await?.close().await,
            Command::Import { extract } => {
                let pool = database::open_pool(&config.database).await?;
                let progress = import::create_progress_bar();
                let client = reqwest::Client::builder().user_agent(&config.user_agent);
                let file =
                    download::fetch_extract(&extract, client, config.max_download_bytes, &progress)
                        .await?;
                let summary = import::import_file(&pool, file.as_ref(), &progress).await?;
                progress.finish_and_clear();
                println!("{summary}");
            }
            Command::ImportSources { file } => {
                let pool = database::open_pool(&config.database).await?;
                let record_count = sources::import_records(&pool, &file).await?;
                println!("Imported {record_count} source records.");
            }
            Command::Openapi => println!("{}", http::build_openapi().to_pretty_json()?),
        }
        Ok(())
    })
}
