"""Development tools. Production code never imports this package."""
