// Prints the addresses of the browser preview before the development server starts.

console.log('Browser preview:           http://localhost:8081');
console.log('With sample data and Plus: http://localhost:8081/?dataset=sample&billing=plus\n');
