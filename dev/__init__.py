"""Development tools. No release contains them."""
