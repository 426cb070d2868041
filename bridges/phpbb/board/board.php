<?php

namespace rpgcommunity\bridge\board;

use Symfony\Component\DependencyInjection\ContainerInterface;

/** phpBB's services and database. Services load on first use, as every page of the board builds this. */
class board
{
	/** @var \phpbb\db\driver\driver_interface */
	public $db;

	/** @var \phpbb\config\config */
	public $config;

	/** @var ContainerInterface */
	private $container;

	public function __construct(ContainerInterface $container)
	{
		$this->container = $container;
		$this->db = $container->get('dbal.conn');
		$this->config = $container->get('config');
	}

	public function service(string $name)
	{
		return $this->container->get($name);
	}

	/** Loads one of phpBB's includes, unless `$symbol` shows that it is there. */
	public function load(string $file, string $symbol): void
	{
		if (!function_exists($symbol) && !class_exists($symbol, false))
		{
			require $this->container->getParameter('core.root_path') . "includes/$file." . $this->container->getParameter('core.php_ext');
		}
	}

	public function table(string $name): string
	{
		return $this->container->getParameter('core.table_prefix') . $name;
	}

	/** Yields the rows one by one, as a large board has more than fit in memory. */
	public function each(string $sql, int $limit = 0): \Generator
	{
		$result = $limit ? $this->db->sql_query_limit($sql, $limit) : $this->db->sql_query($sql);
		while ($row = $this->db->sql_fetchrow($result))
		{
			yield $row;
		}
		$this->db->sql_freeresult($result);
	}

	public function rows(string $sql, int $limit = 0): array
	{
		return iterator_to_array($this->each($sql, $limit));
	}

	public function row(string $sql): ?array
	{
		return $this->rows($sql, 1)[0] ?? null;
	}

	/** @return int[] the first column of each row */
	public function numbers(string $sql, int $limit = 0): array
	{
		$numbers = [];
		foreach ($this->each($sql, $limit) as $row)
		{
			$numbers[] = (int) reset($row);
		}
		return $numbers;
	}

	/** @return array[] the rows under each value of a column */
	public function grouped(string $column, string $sql): array
	{
		$groups = [];
		foreach ($this->each($sql) as $row)
		{
			$groups[$row[$column]][] = $row;
		}
		return $groups;
	}

	/** An SQL condition, which is false for no ids. */
	public function among(string $column, array $ids): string
	{
		return $this->db->sql_in_set($column, array_map('intval', array_values($ids)), false, true);
	}

	/** False when the key is taken. phpBB then rolls back any open transaction. */
	public function insert_unique(string $table, array $row): bool
	{
		$this->db->sql_return_on_error(true);
		$inserted = $this->db->sql_query('INSERT INTO ' . $this->table($table) . ' ' . $this->db->sql_build_array('INSERT', $row));
		$this->db->sql_return_on_error(false);
		return $inserted !== false;
	}
}
