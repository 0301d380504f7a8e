// Stands in for global.css, whose styles setup.js injects.
